import { expect } from '@playwright/test';

/** Answers the rep's request as the company would, and waits until the worker has recorded it. */
export async function decideCompanyLink(rep, status) {
  const link = await rep.api.get('/company-link');
  await rep.api.put(`/dev/company-links/${link.id}`, { status });
  await expect
    .poll(() => rep.api.get('/company-link'))
    .toMatchObject({ status });
}
