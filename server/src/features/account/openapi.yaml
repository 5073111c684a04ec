paths:
  /account:
    get:
      operationId: getAccount
      summary: Get the caller's account and its teams.
      x-permission: account:use
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
  /memberships:
    post:
      operationId: addMembership
      summary: Create a further team or join one, and sign in to it.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMembership' }
      responses:
        '201': &credentials
          description: The tokens of that membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Credentials' }
  /memberships/{id}/sign-in:
    post:
      operationId: switchMembership
      summary: Sign in to another of the account's teams.
      x-permission: account:use
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': *credentials
  /team/departure:
    post:
      operationId: leaveTeam
      summary: Leave the team. Its owner must first transfer ownership.
      x-permission: account:use
      responses:
        '200':
          description: How the device continues.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Continuation' }
  /auth/membership:
    post:
      operationId: addFirstMembership
      summary: Create or join a team with the `accountToken` of an account that has none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/NewMembership'
                - $ref: '#/components/schemas/AccountProof'
      responses:
        '201': *credentials
schemas:
  AccountProof:
    type: object
    required: [accountToken]
    properties:
      accountToken: { type: string, maxLength: 1000 }
  NewMembership:
    type: object
    required: [displayName]
    properties:
      displayName: { type: string }
      teamName: { type: string }
      inviteCode: { type: string }
  Continuation:
    type: object
    description: The tokens of another of the account's teams or, without one, an account token.
    properties:
      credentials: { $ref: '#/components/schemas/Credentials' }
      accountToken: { type: string }
  Account:
    type: object
    required: [email, hasPassword, memberships]
    properties:
      email: { type: string }
      hasPassword: { type: boolean }
      memberships:
        type: array
        items:
          type: object
          required: [id, teamId, teamName, role]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            teamId: { $ref: '#/components/schemas/Id' }
            teamName: { type: string }
            role: { $ref: '#/components/schemas/Role' }
