"""Reps who pay referrers and text leads, and repeat a request until it is answered."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from http import HTTPStatus
from itertools import cycle
from uuid import UUID, uuid4

import httpx

from dev.factory import Factory
from saakh.auth.sessions import create_session
from saakh.runtime import Runtime

JOBS_PER_REP = 20
RETRY_DELAY_SECONDS = 0.1
CONNECTION_ERROR = "connection error"


@dataclass(frozen=True)
class Job:
    """One payout to pay and one text to send."""

    token: str
    referral_id: UUID
    payout_id: UUID
    message_id: UUID = field(default_factory=uuid4)


class Workload:
    def __init__(self, client: httpx.AsyncClient, api_urls: Sequence[str]) -> None:
        self.jobs: list[Job] = []
        self.acknowledged_ids: set[UUID] = set()
        self.response_counts: Counter[int | str] = Counter()
        self._client = client
        self._api_urls = cycle(api_urls)

    async def create_jobs(self, runtime: Runtime, job_count: int) -> None:
        factory = Factory(runtime)
        for first_index in range(0, job_count, JOBS_PER_REP):
            rep = await factory.create_rep()
            async with runtime.begin() as transaction:
                token = (await create_session(transaction, rep.id)).token
            await self._send_request(token, "PUT", "/payout-account", {"upiId": "priya@okaxis"})
            for index in range(first_index, min(first_index + JOBS_PER_REP, job_count)):
                referral = await factory.create_referral(
                    rep, lead_phone=f"+9198{index:08}", referrer_phone=f"+9199{index:08}"
                )
                payout = await factory.create_payout(referral)
                self.jobs.append(Job(token, referral.id, payout.id))

    async def run_job(self, job: Job) -> None:
        message = {"id": str(job.message_id), "body": "When can I visit?"}
        messages_path = f"/referrals/{job.referral_id}/messages"
        if await self._send_request(job.token, "POST", messages_path, message):
            self.acknowledged_ids.add(job.message_id)
        if await self._send_request(job.token, "POST", f"/payouts/{job.payout_id}/pay"):
            self.acknowledged_ids.add(job.payout_id)

    async def use_every_session(self) -> None:
        for token in {job.token for job in self.jobs}:
            await self._send_request(token, "GET", "/profile")

    async def _send_request(self, token: str, method: str, path: str, body: object = None) -> bool:
        """Try the API processes in turn, and return whether the final response is a success."""
        headers = {"Authorization": f"Bearer {token}"}
        while True:
            url = next(self._api_urls) + path
            try:
                response = await self._client.request(method, url, json=body, headers=headers)
            except httpx.TransportError:
                self.response_counts[CONNECTION_ERROR] += 1
            else:
                self.response_counts[response.status_code] += 1
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    return response.is_success
            await asyncio.sleep(RETRY_DELAY_SECONDS)
