paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account, and either create a team or join one by invite code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, displayName]
              properties:
                email: { type: string }
                password: { type: string }
                displayName: { type: string }
                teamName: { type: string }
                inviteCode: { type: string }
      responses:
        '201': &credentials
          description: The device is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Credentials' }
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with email and password.
      description: An account without a team gets 403 `no_team`, with `error.details.accountToken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string }
                password: { type: string }
                preferredMemberId:
                  $ref: '#/components/schemas/Id'
                  description: The membership to sign in to, if it is one of the account's.
      responses:
        '200': *credentials
  /auth/refresh:
    post:
      operationId: refreshSignIn
      summary: Exchange a refresh token for new tokens.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, maxLength: 200 }
      responses:
        '200': *credentials
  /auth/logout:
    post:
      operationId: signOut
      summary: End this device's sign-in.
      x-permission: account:use
      responses:
        '204': { description: The tokens are no longer valid. }
  /auth/password:
    put:
      operationId: changePassword
      summary: Set a new password, and end the account's other sign-ins.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newPassword]
              properties:
                currentPassword: { type: string, description: Required when the account has one. }
                newPassword: { type: string }
      responses:
        '204': { description: The password is changed. }
  /auth/password-reset/code:
    post:
      operationId: requestPasswordReset
      summary: Email a reset code. The response is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        '204': { description: The request is accepted. }
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Set a new password with an emailed code, end every sign-in, and sign this device in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, newPassword]
              properties:
                email: { type: string }
                code: { type: string }
                newPassword: { type: string }
                preferredMemberId: { $ref: '#/components/schemas/Id' }
      responses:
        '200': *credentials
schemas:
  Credentials:
    type: object
    required: [accessToken, refreshToken, member]
    properties:
      accessToken: { type: string }
      refreshToken: { type: string }
      member:
        type: object
        required: [id, teamId, role]
        properties:
          id: { $ref: '#/components/schemas/Id' }
          teamId: { $ref: '#/components/schemas/Id' }
          role: { $ref: '#/components/schemas/Role' }
