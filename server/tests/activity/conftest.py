import pytest

from saakh.activity.recording import record_activity
from saakh.models.activity import ActivityKind


@pytest.fixture
def create_activity(runtime, rep):
    async def create_activity(kind=ActivityKind.AWARD_EARNED, title="Title", referral_id=None):
        async with runtime.begin() as transaction:
            await record_activity(
                transaction, rep.id, kind, title=title, body="Body", referral_id=referral_id
            )

    return create_activity
