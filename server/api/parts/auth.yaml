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
  /auth/otp/verify:
    post:
      operationId: verifyCode
      tags: [Auth]
      summary: Exchange a sign-in code for a session.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/SessionTransportHeader'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: The session.
          headers: { Set-Cookie: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [Auth]
      summary: Rotate the refresh token, and optionally switch company.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/SessionTransportHeader'
        - $ref: '#/components/parameters/RefreshCookie'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionRefresh' } } }
      responses:
        '200':
          description: The session.
          headers: { Set-Cookie: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [Auth]
      summary: End the session.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/RefreshCookie'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignOut' } } }
      responses:
        '204':
          description: The session has ended.
          headers: { Set-Cookie: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/memberships:
    get:
      operationId: listMemberships
      tags: [Auth]
      summary: List the companies that the user belongs to.
      x-roles: [user]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The memberships., content: { application/json: { schema: { $ref: '#/components/schemas/MembershipList' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /companies:
    post:
      operationId: createCompany
      tags: [Auth]
      summary: Create a company owned by the user, start its trial and select it.
      x-roles: [user]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/SessionTransportHeader'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyInput' } } }
      responses:
        '201':
          description: The session.
          headers: { Set-Cookie: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }

errorCodes:
  INVALID_OTP: 422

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
  CodeVerification:
    description: |
      Exactly one of `mobile` and `email`. A refusal is `INVALID_OTP`, whose `params.reason` is
      `wrong`, `expired` or `tooManyAttempts`.
    type: object
    required: [code]
    properties:
      mobile: { type: string, maxLength: 30 }
      email: { type: string, maxLength: 254 }
      code: { type: string, maxLength: 20 }
      createCompany: { type: boolean, description: Signs in a user whose memberships are all inactive. }
  SessionRefresh:
    type: object
    properties:
      refreshToken: { type: string, maxLength: 200, description: Omitted when the cookie carries it. }
      companyId: { type: string, format: uuid, description: The company to select. }
  SignOut:
    type: object
    properties:
      refreshToken: { type: string, maxLength: 200, description: Omitted when the cookie carries it. }
  SessionTransport: { type: string, enum: [body, cookie] }
  Session:
    type: object
    required: [accessToken, memberships, member]
    properties:
      accessToken: { type: string, description: Valid for 15 minutes. }
      refreshToken: { type: string, description: Omitted when the cookie carries it. }
      memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
      member:
        description: The user's record in the selected company, or null when none is selected.
        nullable: true
        allOf: [{ $ref: '#/components/schemas/Member' }]
  Membership:
    type: object
    required: [companyId, companyName, memberId, appRole, active]
    properties:
      companyId: { type: string, format: uuid }
      companyName: { type: string }
      memberId: { type: string, format: uuid }
      appRole: { $ref: '#/components/schemas/AppRole' }
      active: { type: boolean, description: False once a deactivation has ended access. }
  MembershipList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Membership' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
