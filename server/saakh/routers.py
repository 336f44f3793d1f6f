"""Every feature's router."""

from saakh.account.routes import router as account_router
from saakh.activity.routes import router as activity_router
from saakh.auth.routes import router as auth_router
from saakh.awards.routes import router as awards_router
from saakh.companies.routes import router as companies_router
from saakh.contacts.routes import router as contacts_router
from saakh.endorsements.routes import router as endorsements_router
from saakh.events.routes import router as events_router
from saakh.health.routes import router as health_router
from saakh.home.routes import router as home_router
from saakh.insights.routes import router as insights_router
from saakh.messages.routes import router as messages_router
from saakh.offers.routes import router as offers_router
from saakh.passkeys.routes import router as passkeys_router
from saakh.payout_accounts.routes import router as payout_accounts_router
from saakh.payouts.routes import router as payouts_router
from saakh.profiles.routes import router as profiles_router
from saakh.public_pages.routes import router as public_pages_router
from saakh.referrals.routes import router as referrals_router
from saakh.referrer_pages.routes import router as referrer_pages_router
from saakh.requests.routes import router as requests_router
from saakh.templates.routes import router as templates_router

ROUTERS = [
    account_router,
    activity_router,
    auth_router,
    awards_router,
    companies_router,
    contacts_router,
    endorsements_router,
    events_router,
    health_router,
    home_router,
    insights_router,
    messages_router,
    offers_router,
    passkeys_router,
    payout_accounts_router,
    payouts_router,
    profiles_router,
    public_pages_router,
    referrals_router,
    referrer_pages_router,
    requests_router,
    templates_router,
]
