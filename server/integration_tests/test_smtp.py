from email import message_from_bytes, policy

import pytest

from dev.processes import LOOPBACK_HOST
from saakh.providers.email import EmailDeliveryError
from saakh.providers.smtp import SmtpEmailProvider, SmtpSettings

RECIPIENT = "priya@example.com"


def create_provider(port, security="none"):
    sender = "Saakh <hello@saakh.example>"
    return SmtpEmailProvider(
        SmtpSettings(host=LOOPBACK_HOST, port=port, security=security, sender=sender)
    )


async def test_envelope_names_the_sender_and_the_recipient(smtp_server):
    await create_provider(smtp_server.port).send_email(RECIPIENT, "Subject", "Body")

    [envelope] = smtp_server.handler.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@saakh.example", [RECIPIENT])


async def test_hindi_subject_and_body_arrive_unchanged(smtp_server):
    await create_provider(smtp_server.port).send_email(RECIPIENT, "नई लीड", "सना: ₹500")

    [envelope] = smtp_server.handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (message["Subject"], message.get_content().strip()) == ("नई लीड", "सना: ₹500")


async def test_refused_message_raises_a_delivery_error(smtp_server):
    smtp_server.handler.response = "550 Mailbox unavailable"

    with pytest.raises(EmailDeliveryError):
        await create_provider(smtp_server.port).send_email(RECIPIENT, "Subject", "Body")


async def test_starttls_setting_never_falls_back_to_plain_text(smtp_server):
    provider = create_provider(smtp_server.port, security="starttls")

    with pytest.raises(EmailDeliveryError):
        await provider.send_email(RECIPIENT, "Subject", "Body")

    assert smtp_server.handler.envelopes == []
