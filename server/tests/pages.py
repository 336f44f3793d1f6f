"""Form input and HTML parsing for the tests of public pages."""

from bs4 import BeautifulSoup

from saakh.models.company import CompanyLink

ENDORSEMENT_FIELDS = {"rating": "5", "text": "Clear quote.", "author_name": "Anita Kulkarni"}
REFERRAL_FIELDS = {
    "lead_name": "Sana Nair",
    "lead_phone": "99887 76655",
    "note": "Call after 6 pm.",
    "referrer_name": "Farhan Shaikh",
    "referrer_phone": "091234 56789",
    "referrer_upi": " Farhan@OkBank ",
}
HYBRID_OFFER = {"mode": "hybrid", "referral_amount": 50_000, "sale_amount": 200_000}
DIRECTORY_REVIEW_URL = "https://directory.example/suryoday/review"
MAP_REVIEW_URL = "https://maps.example/suryoday/review"


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def list_texts(response, selector):
    elements = parse_page(response).select(selector)
    return [" ".join(element.get_text(" ").split()) for element in elements]


def get_text(response, selector):
    (text,) = list_texts(response, selector)
    return text


def list_attributes(response, selector, attribute):
    return [element[attribute] for element in parse_page(response).select(selector)]


async def open_form(client, request):
    return await client.get("/form", params={"token": request.token})


async def submit_form(client, request, fields):
    return await client.post("/form", params={"token": request.token}, data=fields)


async def create_company_link(factory, rep, status="connected"):
    return await factory.insert_row(
        CompanyLink,
        rep_id=rep.id,
        company_id="suryoday",
        company_name="Suryoday",
        directory_review_url=DIRECTORY_REVIEW_URL,
        map_review_url=MAP_REVIEW_URL,
        status=status,
    )
