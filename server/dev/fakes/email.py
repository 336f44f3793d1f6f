from dev.fakes.store import FakeStore


class FakeEmailProvider:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        await self._store.append_record(
            "emails", {"to": recipient, "subject": subject, "body": body}
        )

    async def list_emails(self, recipient: str | None = None) -> list[dict[str, str]]:
        emails = await self._store.list_records("emails")
        return [email for email in emails if recipient in (None, email["to"])]
