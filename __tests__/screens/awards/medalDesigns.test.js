import openApi from '../../../server/openapi.json';
import { MEDAL_DESIGNS } from '../../../src/screens/awards/medalDesigns';

test("has a medal for each of the server's award metrics", () => {
  const metrics = openApi.components.schemas.AwardMetric.enum;

  expect(Object.keys(MEDAL_DESIGNS)).toEqual(metrics);
});
