const FALLBACK_MESSAGES = {
  timeout: 'Saakh took too long to answer. Try again.',
  unreachable: "We couldn't reach Saakh. Check your connection.",
  server_error: 'Something went wrong on our side. Try again in a minute.',
};

function classifyFailure({ response, code }) {
  if (response) {
    return 'server_error';
  }
  return code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
}

/** A failed API call. `message` can be shown to the rep. */
export class ApiError extends Error {
  /** @param {import('axios').AxiosError<import('./schema').ErrorBody>} axiosError */
  constructor(axiosError) {
    const body = axiosError.response?.data;
    const failure = classifyFailure(axiosError);
    super(body?.message ?? FALLBACK_MESSAGES[failure]);
    this.name = 'ApiError';
    this.code = body?.code ?? failure;
    this.fieldErrors = body?.fieldErrors ?? {};
    /** The HTTP status, or null if no response arrived. */
    this.status = axiosError.response?.status ?? null;
  }

  /** True if the server refused the call, so that repeating it cannot help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}
