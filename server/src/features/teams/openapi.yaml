paths:
  /invites:
    post:
      operationId: createInvite
      summary: Create an invite code that is valid for 14 days.
      x-permission: team:manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { type: string, enum: [admin, member, sponsor] }
                jobTitle: { $ref: '#/components/schemas/JobTitle' }
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
schemas:
  Invite:
    type: object
    required: [code, role, jobTitle, expiresAt]
    properties:
      code: { type: string }
      role: { $ref: '#/components/schemas/Role' }
      jobTitle: { $ref: '#/components/schemas/JobTitle' }
      expiresAt: { type: string, format: date-time }
