"""The demo rep's profile, templates, company and payout account."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert

from dev.factory import REP_NAME
from dev.fakes.directory_data import COMPANIES
from dev.seed.batch import SeedBatch
from saakh.companies.sync import SYNC_INTERVALS
from saakh.models.activity import ActivityKind
from saakh.models.company import CompanyLink, CompanyLinkStatus
from saakh.models.offer import PayoutMode
from saakh.models.payout_account import PayoutAccount, PayoutAccountKind, PayoutAccountStatus
from saakh.models.rep import Rep
from saakh.models.request import RequestType
from saakh.models.template import Template
from saakh.offers.schemas import Offer
from saakh.profiles.slugs import reserve_slug
from saakh.runtime import Transaction

ACCOUNT_AGE_DAYS = 180
FUNDING_ACCOUNT_ID = "demo-funding-account"
OFFER = Offer(mode=PayoutMode.HYBRID, referral_amount=50_000, sale_amount=200_000)

REQUEST_BODIES = {
    RequestType.ENDORSEMENT: (
        "Hi {first_name}, it's Priya from Suryoday. Could you write a few words about working "
        "with me? {link}"
    ),
    RequestType.REFERRAL: (
        "Hi {first_name}, know anyone thinking about solar? Send them my way: {link}"
    ),
}
TEMPLATES = [
    (RequestType.ENDORSEMENT, "After installation", REQUEST_BODIES[RequestType.ENDORSEMENT]),
    (RequestType.REFERRAL, "Friends and family", REQUEST_BODIES[RequestType.REFERRAL]),
    (
        RequestType.ENDORSEMENT,
        "First low bill",
        "Hi {first_name}, happy with your first solar bill? Do tell others: {link} - Priya",
    ),
    (
        RequestType.REFERRAL,
        "Neighbours (Hindi)",
        "नमस्ते {first_name} जी, क्या आपके कोई पड़ोसी सोलर लगवाना चाहते हैं? {link} - प्रिया",
    ),
]


async def insert_rep(transaction: Transaction, email: str) -> UUID:
    rep_id = uuid4()
    await transaction.execute(
        insert(Rep).values(
            id=rep_id,
            email=email,
            slug=await reserve_slug(transaction, REP_NAME),
            name=REP_NAME,
            title="Solar consultant",
            bio=(
                "I've helped Pune families go solar for eight years. "
                "I pick up the phone after the sale, too."
            ),
            instagram_url="https://www.instagram.com/saakh.sample.rep",
            facebook_url="https://www.facebook.com/saakh.sample.rep",
            linkedin_url="https://www.linkedin.com/in/saakh-sample-rep",
            public_phone="+919822012345",
            created_at=transaction.now - timedelta(days=ACCOUNT_AGE_DAYS + 1),
            **dict(OFFER),
        )
    )
    return rep_id


def add_account_rows(batch: SeedBatch) -> None:
    created_at = batch.get_timestamp(ACCOUNT_AGE_DAYS)
    for index, (request_type, title, body) in enumerate(TEMPLATES):
        batch.add_row(
            Template,
            type=request_type,
            title=title,
            body=body,
            created_at=created_at,
            updated_at=batch.get_timestamp(20 + index),
        )
    batch.add_row(
        PayoutAccount,
        funding_account_id=FUNDING_ACCOUNT_ID,
        kind=PayoutAccountKind.UPI,
        label="pr••••@okbank",
        status=PayoutAccountStatus.VERIFIED,
        created_at=created_at,
    )

    company = COMPANIES["suryoday"]
    decided_at = created_at + timedelta(days=1)
    batch.add_row(
        CompanyLink,
        company_id=company.id,
        company_name=company.name,
        company_city=company.city,
        directory_review_url=company.directory_review_url,
        map_review_url=company.map_review_url,
        status=CompanyLinkStatus.CONNECTED,
        created_at=created_at,
        decided_at=decided_at,
        next_sync_at=batch.now + SYNC_INTERVALS[CompanyLinkStatus.CONNECTED],
    )
    batch.add_activity(
        ActivityKind.COMPANY_CONNECTED,
        decided_at,
        title=f"You're connected to {company.name}",
        body="Their name now appears on your public page.",
    )
