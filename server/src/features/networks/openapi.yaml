paths:
  /networks:
    get:
      operationId: getNetworkAvailability
      summary: List the networks that the operator has configured.
      x-permission: team:read
      responses:
        '200':
          description: What this server can publish to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NetworkAvailability' }
  /social-links:
    post:
      operationId: beginSocialLink
      summary: Begin linking an account. The link is valid for 30 minutes.
      x-permission: team:manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [network, returnUrl]
              properties:
                network: { $ref: '#/components/schemas/SocialNetwork' }
                returnUrl: { type: string, maxLength: 500 }
      responses:
        '201':
          description: The consent page to open in a browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocialLink' }
  /oauth/{network}/callback:
    get:
      operationId: handleOAuthCallback
      summary: Receive the network's answer and send the browser back to the app.
      security: []
      parameters:
        - name: network
          in: path
          required: true
          schema: { $ref: '#/components/schemas/SocialNetwork' }
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, allowReserved: true, schema: { type: string, maxLength: 2000 } }
      responses:
        '302': { description: To the link's returnUrl with a ticket or an error parameter. }
        '410':
          description: The state names no link.
          content:
            text/plain:
              schema: { type: string }
  /social-links/{id}/choices:
    post:
      operationId: listSocialLinkChoices
      summary: Redeem the ticket and list the accounts that were authorized.
      x-permission: team:manage
      parameters: &idParameters
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ticket]
              properties:
                ticket: { type: string, maxLength: 4000 }
      responses:
        '200':
          description: The accounts to choose from.
          content:
            application/json:
              schema:
                type: object
                required: [choices]
                properties:
                  choices:
                    type: array
                    items: { $ref: '#/components/schemas/SocialLinkChoice' }
  /social-links/{id}/account:
    post:
      operationId: completeSocialLink
      summary: Link one of the choices. It replaces the team's account on that network.
      x-permission: team:manage
      parameters: *idParameters
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [remoteId]
              properties:
                remoteId: { type: string, maxLength: 200 }
      responses:
        '200': &account
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocialAccount' }
  /social-accounts/{id}/refresh:
    post:
      operationId: refreshSocialAccount
      summary: Read the account's name and capabilities from its network again.
      x-permission: media:write
      parameters: *idParameters
      responses:
        '200': *account
  /social-accounts/{id}:
    delete:
      operationId: unlinkSocialAccount
      summary: Delete the account and its tokens.
      x-permission: team:manage
      parameters: *idParameters
      responses:
        '204': { description: The account is unlinked. }
schemas:
  SocialNetwork:
    type: string
    enum: [youtube, instagram, facebook, tiktok]
  NetworkAvailability:
    type: object
    required: [configuredNetworks, isMediaUrlPublic]
    properties:
      configuredNetworks:
        type: array
        items: { $ref: '#/components/schemas/SocialNetwork' }
      isMediaUrlPublic:
        type: boolean
        description: Whether Instagram and TikTok can download photos from this server.
  SocialLink:
    type: object
    required: [id, authorizationUrl]
    properties:
      id: { type: string, format: uuid }
      authorizationUrl: { type: string }
  SocialLinkChoice:
    type: object
    required: [remoteId, displayName, handle, unavailableReason]
    properties:
      remoteId: { type: string }
      displayName: { type: string }
      handle: { type: [string, 'null'] }
      unavailableReason:
        type: [string, 'null']
        enum: [no_page_access, no_instagram_account, null]
  SocialAccount:
    type: object
    required: [id, version, network, remoteId, displayName, profileUrl, status, capabilities]
    properties:
      id: { type: string, format: uuid }
      version: { type: integer }
      network: { $ref: '#/components/schemas/SocialNetwork' }
      remoteId: { type: string }
      displayName: { type: string }
      handle: { type: [string, 'null'] }
      profileUrl: { type: string }
      status: { type: string, enum: [linked, relink_required] }
      relinkAt: { type: [string, 'null'], format: date-time }
      capabilities: { type: object, additionalProperties: true }
