import { once } from 'node:events';
import express from 'express';
import {
  buildMinimalValue,
  findViolation,
  getJsonSchema,
  OPERATIONS,
} from './contract';
import { applyToTables } from './tables';

/**
 * An in-memory HTTP stand-in for the server. It holds tables and no business rules, and records
 * each request or response that breaks the OpenAPI contract in `violations`.
 */
export class FakeApi {
  constructor() {
    this.reset();
  }

  reset() {
    this.tables = {};
    this.requests = [];
    this.violations = [];
    this.responders = new Map();
  }

  /**
   * Overrides the tables for one route, such as 'POST /payouts/{payout_id}/pay'.
   *
   * @param response `{status?, body?}`, or a function of the request that resolves to it.
   */
  setResponse(route, response) {
    this.responders.set(
      route,
      typeof response === 'function' ? response : () => response,
    );
  }

  setError(route, status, error) {
    this.setResponse(route, {
      status,
      body: { code: 'error', message: 'Failed', fieldErrors: {}, ...error },
    });
  }

  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  async start() {
    const app = express().use(express.json());
    for (const operation of OPERATIONS) {
      const expressPath = operation.path.replace(/\{(\w+)\}/g, ':$1');
      app[operation.method](expressPath, (request, response) =>
        this.handleRequest(operation, request, response),
      );
    }
    app.use((request, response) => {
      this.violations.push(
        `${request.method} ${request.path} is not in openapi.json`,
      );
      response.sendStatus(404);
    });
    this.server = app.listen(0, '127.0.0.1');
    await once(this.server, 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  async handleRequest(
    operation,
    { method, path, query, headers, body },
    response,
  ) {
    const route = `${method} ${operation.path}`;
    const request = { route, method, path, query: { ...query }, headers, body };
    this.requests.push(request);
    this.checkQuery(route, operation, query);
    if (body !== undefined) {
      this.checkBody(`${route} request`, operation.requestBody, body);
    }

    const [successStatus, successResponse] = Object.entries(
      operation.responses,
    )[0];
    const responder = this.responders.get(route);
    const minimalBody = buildMinimalValue(getJsonSchema(successResponse) ?? {});
    const { status = Number(successStatus), body: responseBody = minimalBody } =
      responder
        ? await responder(request)
        : { body: applyToTables(this.tables, request, minimalBody) };

    this.checkBody(
      `${route} response`,
      status < 400 ? successResponse : operation.responses['4XX'],
      responseBody,
    );
    if (typeof responseBody === 'string') {
      response.status(status).send(responseBody);
    } else {
      response.status(status).json(responseBody);
    }
  }

  checkQuery(route, { parameters = [] }, query) {
    for (const name of Object.keys(query)) {
      if (!parameters.some(parameter => parameter.name === name)) {
        this.violations.push(`${route} has no query parameter "${name}"`);
      }
    }
  }

  checkBody(label, message, body) {
    const schema = getJsonSchema(message);
    const violation = schema && findViolation(schema, body);
    if (violation) {
      this.violations.push(`${label}: ${violation}`);
    }
  }
}
