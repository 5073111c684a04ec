paths:
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: List the iOS apps that may use this domain's passkeys.
      security: []
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { type: object }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      summary: List the Android apps that may use this domain's passkeys.
      security: []
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
  /auth/passkey/options:
    post:
      operationId: beginPasskeySignIn
      summary: Begin a passkey sign-in or, with `account`, a passkey sign-up.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                account: &account
                  type: object
                  required: [email, displayName]
                  properties:
                    email: { type: string }
                    displayName: { type: string }
                    teamName: { type: string }
                    inviteCode: { type: string }
      responses:
        '200': &challenge
          description: WebAuthn options, valid once for 5 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
  /auth/passkey:
    post:
      operationId: finishPasskeySignIn
      summary: Verify the authenticator's response, and sign in or sign up.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/PasskeyProof'
                - type: object
                  properties:
                    account: *account
                    preferredMemberId: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The device is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Credentials' }
  /passkey-options:
    post:
      operationId: beginAddingPasskey
      summary: Begin adding a passkey to the account.
      x-permission: account:use
      responses:
        '200': *challenge
  /passkeys:
    get:
      operationId: listPasskeys
      summary: List the account's passkeys.
      x-permission: account:use
      responses:
        '200':
          description: The passkeys, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [passkeys]
                properties:
                  passkeys: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
    post:
      operationId: finishAddingPasskey
      summary: Verify and store a new passkey.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyProof' }
      responses:
        '204': { description: The passkey is stored. }
  /passkeys/{id}:
    delete:
      operationId: removePasskey
      summary: Remove a passkey, unless it is the account's only way to sign in.
      x-permission: account:use
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The passkey is removed. }
schemas:
  PasskeyChallenge:
    type: object
    required: [challengeId, options]
    properties:
      challengeId: { $ref: '#/components/schemas/Id' }
      options: { type: object, additionalProperties: true }
  PasskeyProof:
    type: object
    required: [challengeId, response]
    properties:
      challengeId: { $ref: '#/components/schemas/Id' }
      response:
        type: object
        required: [id]
        additionalProperties: true
        properties:
          id: { type: string, maxLength: 2000 }
  Passkey:
    type: object
    required: [id, createdAt, lastUsedAt]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      createdAt: { type: string, format: date-time }
      lastUsedAt: { type: [string, 'null'], format: date-time }
