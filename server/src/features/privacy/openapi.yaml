paths:
  /account/deletion:
    post:
      operationId: deleteAccount
      summary: Delete the account and its personal data in every team. It must own no team.
      x-permission: account:use
      responses:
        '204': &deleted { description: The account is deleted and the erasure is queued. }
  /auth/deletion:
    post:
      operationId: deleteAccountWithoutTeam
      summary: Delete an account that has no team, with its `accountToken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountProof' }
      responses:
        '204': *deleted
  /team/deletion:
    post:
      operationId: deleteTeam
      summary: Delete the team with its records, files, jobs and network tokens.
      x-permission: team:own
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [teamName]
              properties:
                teamName: { type: string, description: "The team's name, as a confirmation." }
      responses:
        '200':
          description: How the device continues.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Continuation' }
  /team/export:
    post:
      operationId: exportTeam
      summary: Create a ZIP of the team's records as JSON, with setups and laps also as CSV.
      x-permission: team:manage
      responses:
        '201':
          description: Where to download the export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamExport' }
schemas:
  TeamExport:
    type: object
    required: [fileName, path]
    properties:
      fileName: { type: string }
      path: { type: string, description: A signed path that is valid for at least 10 minutes. }
