paths:
  /invites:
    get:
      operationId: listInvites
      summary: List the team's valid invites.
      x-permission: team:manage
      responses:
        '200':
          description: The invites, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [invites]
                properties:
                  invites: { type: array, items: { $ref: '#/components/schemas/Invite' } }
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
                role: &assignableRole { type: string, enum: [admin, member, sponsor] }
                jobTitle: { $ref: '#/components/schemas/JobTitle' }
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
  /invites/{code}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invite.
      x-permission: team:manage
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 40 } }
      responses:
        '204': { description: The code no longer works. }
  /members/{id}:
    delete:
      operationId: removeMember
      summary: Remove a member, and revoke the invite codes that they know.
      x-permission: team:manage
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The member has lost access. }
  /members/{id}/role:
    put:
      operationId: changeRole
      summary: Change a member's role. A demotion revokes the invite codes that they know.
      x-permission: team:manage
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: *assignableRole
      responses:
        '204': { description: The role applies from the member's next request. }
  /members/{id}/ownership:
    post:
      operationId: transferOwnership
      summary: Make a member the owner. The caller becomes an admin.
      x-permission: team:own
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The team has its new owner. }
schemas:
  Invite:
    type: object
    required: [code, role, jobTitle, expiresAt]
    properties:
      code: { type: string }
      role: { $ref: '#/components/schemas/Role' }
      jobTitle: { $ref: '#/components/schemas/JobTitle' }
      expiresAt: { type: string, format: date-time }
