import csv
from pathlib import Path

from dev.seed.batch import SeedBatch
from dev.seed.requests import add_completed_request
from saakh.models.activity import ActivityKind
from saakh.models.endorsement import Endorsement
from saakh.models.request import RequestType

CSV_PATH = Path(__file__).with_suffix(".csv")
ENDORSEMENTS = list(csv.DictReader(CSV_PATH.read_text(encoding="utf-8").splitlines()))
HIDDEN_AUTHOR_NAME = "Manoj Tiwari"


def add_endorsements(batch: SeedBatch) -> None:
    for record in ENDORSEMENTS:
        author_name, rating = record["author_name"], int(record["rating"])
        created_at = batch.get_timestamp(int(record["days_ago"]))
        request = add_completed_request(batch, author_name, RequestType.ENDORSEMENT, created_at)
        batch.add_row(
            Endorsement,
            request_id=request["id"],
            author_name=author_name,
            rating=rating,
            text=record["text"],
            visible=author_name != HIDDEN_AUTHOR_NAME,
            company_review_prompted=True,
            created_at=created_at,
        )
        batch.add_activity(
            ActivityKind.ENDORSEMENT_RECEIVED,
            created_at,
            title=f"{rating}-star endorsement from {author_name}",
            body=record["text"],
        )
