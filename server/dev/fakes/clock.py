from datetime import UTC, datetime, timedelta


class FakeClock:
    """Runs at normal speed from an adjustable offset, so that rows keep their creation order."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration
