header:
  openapi: 3.0.3
  info:
    title: Kaamkaaj API
    version: 0.1.0
    description: |
      Money is integer paise. Dates are business dates in Asia/Kolkata.

      Every operation declares `x-roles` (`anonymous`: no token; `user`: signed in, with or without a company;
      or any of `employee`, `hr`, `owner`) and `x-allow-expired-plan`. The server denies what is not declared.
  servers:
    - url: /api/v1
  security:
    - accessToken: []

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 100 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
    MemberIdFilter:
      name: memberId
      in: query
      description: Defaults to the caller.
      schema: { type: string, format: uuid }
    SessionTransportHeader:
      name: X-Session-Transport
      in: header
      description: With `cookie`, the refresh token travels in an HttpOnly cookie and not in the body.
      schema: { $ref: '#/components/schemas/SessionTransport' }
    RefreshCookie: { name: refreshToken, in: cookie, schema: { type: string, maxLength: 200 } }

  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

# Each code has its HTTP status.
errorCodes:
  UNAUTHENTICATED: 401
  FORBIDDEN: 403
  MEMBER_DEACTIVATED: 403
  PLAN_EXPIRED: 403
  NOT_FOUND: 404
  EDIT_CONFLICT: 409
  REQUEST_TOO_LARGE: 413
  VALIDATION_FAILED: 422
  SMS_UNAVAILABLE: 422
  RATE_LIMITED: 429
  INTERNAL: 500
  DELIVERY_FAILED: 502
  UNAVAILABLE: 503

fieldErrorCodes: [REQUIRED, INVALID, TOO_LONG, OUT_OF_RANGE, DUPLICATE]

# Audit actions are listed the same way in each part, in camel case: auditActions: [memberCreated]
auditActions: [companyCreated]

schemas:
  Problem:
    description: RFC 9457 problem details.
    type: object
    required: [title, status, code, detail]
    properties:
      title: { type: string }
      status: { type: integer }
      code: { $ref: '#/components/schemas/ErrorCode' }
      detail: { type: string }
      fieldErrors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
      params:
        description: Values for the placeholders of the translated message.
        type: object
        additionalProperties: { type: string }
  FieldError:
    type: object
    required: [field, code]
    properties:
      field: { type: string, example: salary.basic }
      code: { $ref: '#/components/schemas/FieldErrorCode' }
  NextCursor: { type: string, nullable: true, description: Null on the last page. }
  Paise: { type: integer, format: int64, minimum: 0, maximum: 10000000000, description: An amount of up to ten crore rupees. }
  AppRole: { type: string, enum: [owner, hr, employee] }
  Language: { type: string, enum: [en, hi] }
