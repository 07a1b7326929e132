paths:
  /auth/otp/request:
    post:
      operationId: requestCode
      tags: [Auth]
      summary: Send a sign-in code. The answer is the same whether or not the user exists.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200': { description: The code was sent., content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  CodeRequest:
    description: Exactly one of `mobile` and `email`.
    type: object
    properties:
      mobile: { type: string, maxLength: 30 }
      email: { type: string, maxLength: 254 }
      language: { $ref: '#/components/schemas/Language' }
  CodeDelivery:
    type: object
    required: [expiresInSeconds]
    properties:
      expiresInSeconds: { type: integer }
