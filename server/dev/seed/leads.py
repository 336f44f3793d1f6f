"""The demo rep's referrals, newest first."""

from dataclasses import dataclass

from saakh.models.payout import PaymentMethod, PayoutStatus
from saakh.models.referral import ReferralStatus

NEW, CONTACTED = ReferralStatus.NEW, ReferralStatus.CONTACTED
SOLD, LOST = ReferralStatus.SOLD, ReferralStatus.LOST


@dataclass(frozen=True)
class Lead:
    name: str
    referrer_name: str
    status: ReferralStatus
    days_ago: int
    # The status of the referral's latest payout. An earlier one is always paid.
    payout_status: PayoutStatus = PayoutStatus.PAID
    payment_method: PaymentMethod = PaymentMethod.PROVIDER
    note: str | None = None
    rep_note: str = ""
    follow_up_in_days: int | None = None
    # The contact who received the link and passed it on to the referrer.
    forwarded_by: str | None = None
    is_duplicate: bool = False
    is_added_by_hand: bool = False


LEADS = [
    Lead(
        "Rohan Mehta",
        "Anita Kulkarni",
        NEW,
        0,
        PayoutStatus.DUE,
        note="My neighbour in Baner. His bill is about ₹7,000 a month.",
    ),
    Lead(
        "Sana Nair",
        "Farhan Shaikh",
        CONTACTED,
        2,
        PayoutStatus.PROCESSING,
        note="Wants a 5 kW system. Call after 6 pm.",
        rep_note="South-facing terrace, no shade. Bring the loan brochure.",
        follow_up_in_days=1,
    ),
    Lead("Meera Iyer", "Vikram Rao", SOLD, 10, PayoutStatus.DUE),
    Lead("Kabir Patel", "Anita Kulkarni", LOST, 12, rep_note="Rents the flat. The owner said no."),
    Lead(
        "राजेश्वरी देशपांडे",
        "सुनीता जोशी",
        CONTACTED,
        13,
        PayoutStatus.FAILED,
        note="मेरी बहन हैं। कोथरूड में बंगला है।",
    ),
    Lead(
        "Thiruvananthapuram Padmanabhan Ananthakrishnan Iyengar",
        "Venkata Lakshmi Narasimha Subramanyam Chakravarthy",
        CONTACTED,
        15,
        note="Secretary of the society next to ours: 120 flats, three towers.",
        follow_up_in_days=-1,
    ),
    Lead("Aditya Kale", "Harish Shetty", NEW, 16, PayoutStatus.CANCELLED, is_duplicate=True),
    Lead("Imran Qureshi", "Imran Qureshi", LOST, 20, PayoutStatus.CANCELLED),
    Lead("Pallavi Ghosh", "Maria D'Souza", CONTACTED, 23, forwarded_by="Joseph D'Souza"),
    Lead("Aditya Kale", "Farhan Shaikh", CONTACTED, 28),
    Lead("Gurpreet Singh", "Anita Kulkarni", SOLD, 34),
    Lead(
        "Dr. Nandini Bhat",
        "Rustom Irani",
        SOLD,
        44,
        payment_method=PaymentMethod.CASH,
        is_added_by_hand=True,
    ),
    Lead("Varun Malhotra", "Vikram Rao", LOST, 47),
    Lead("Shalini Menon", "Farhan Shaikh", SOLD, 55, payment_method=PaymentMethod.UPI_APP),
    Lead("Chetan More", "Nitin Bhosale", LOST, 63),
    Lead("Zoya Merchant", "Yusuf Poonawala", SOLD, 77),
    Lead("Anjali Verma", "Mary Thomas", LOST, 85),
    Lead("Neha Bansal", "Anita Kulkarni", SOLD, 97),
    Lead("Suresh Pillai", "Karthik Raman", LOST, 110),
    Lead("Asha Kamat", "Leena Fernandes", SOLD, 125),
    Lead("Vivek Oak", "Gauri Apte", LOST, 140),
]
