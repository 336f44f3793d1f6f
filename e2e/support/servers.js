/** The servers that Playwright starts. They share no port, database or key with `npm run dev`. */
const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const METRO_PORT = API_PORT + 1;
const STORAGE_NAME = `saakh_e2e_${API_PORT}`;

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1',
);
databaseUrl.pathname = STORAGE_NAME;

const SERVER_OPTIONS = {
  cwd: 'server',
  env: {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: `${STORAGE_NAME}:`,
    PUBLIC_URL: API_URL,
    PREVIEW_URL: `${PREVIEW_URL}/preview`,
  },
  timeout: 180_000,
};

export const WEB_SERVERS = [
  {
    ...SERVER_OPTIONS,
    name: 'api',
    command: `poetry run python -m dev.prepare --reset && poetry run uvicorn dev.main:app --port ${API_PORT} --log-level warning --timeout-keep-alive 120`,
    url: `${API_URL}/ready`,
  },
  {
    ...SERVER_OPTIONS,
    name: 'worker',
    command:
      'poetry run celery --app dev.main:worker worker --beat --schedule celerybeat-schedule-e2e --concurrency 2 --loglevel info 2>&1',
    wait: { stdout: /ready\./ },
  },
  {
    name: 'metro',
    command: `npm run dev:metro -- --port ${METRO_PORT} --no-interactive`,
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=false&minify=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
];
