openapi: 3.0.3
info:
  title: Deskrover API
  version: 1.0.0
  description: >-
    Lengths count Unicode code points after trimming. Decimals are strings.
    In a PATCH body an absent field is unchanged and null clears it. A user who
    is not a member gets 404 `workspace_not_found` for every route under
    `/w/{workspaceId}`.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ServiceStatus'}
        default: {$ref: '#/components/responses/Failure'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether MySQL is reachable
      security: []
      responses:
        '200':
          description: MySQL is reachable.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ServiceStatus'}
        default: {$ref: '#/components/responses/Failure'}
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
  /me/sessions:
    delete:
      operationId: deleteSessions
      summary: Sign out on all devices
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /workspaces:
    get:
      operationId: listWorkspaces
      summary: List the user's workspaces
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkspaceList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createWorkspace
      summary: Create a workspace owned by the user
      description: >-
        Repeating the request with the same `id` or key returns the user's existing workspace.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkspaceCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Workspace'}
        default: {$ref: '#/components/responses/Failure'}
  /invitations:
    get:
      operationId: listUserInvitations
      summary: List the invitations to the user's address
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationList'}
        default: {$ref: '#/components/responses/Failure'}
  /invitations/{invitationId}/accept:
    parameters:
      - $ref: '#/components/parameters/InvitationId'
    post:
      operationId: acceptInvitation
      summary: Join the workspace of an invitation
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Workspace'}
        default: {$ref: '#/components/responses/Failure'}
  /invitations/{invitationId}/decline:
    parameters:
      - $ref: '#/components/parameters/InvitationId'
    post:
      operationId: declineInvitation
      summary: Decline an invitation
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    patch:
      operationId: updateWorkspace
      summary: Change the name or the currency (owners only)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkspacePatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Workspace'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/changes:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listChanges
      summary: Read up to 500 records changed after a cursor
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChangePage'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/realtime:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: connectRealtime
      summary: Open the WebSocket that announces revisions
      description: >-
        The server sends `{"revision": N}` on connection, after each write and, as a heartbeat, every 25 s.
      responses:
        '101': {description: The connection was upgraded.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/members:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listMembers
      summary: List the current members
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateMember
      summary: Change a role (owners only)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MemberPatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteMember
      summary: Remove a member (owners only), or leave
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/invitations:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listInvitations
      summary: List the pending invitations (owners only)
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createInvitation
      summary: Invite an address, or resend its invitation (owners only)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvitationCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invitation'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/invitations/{invitationId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/InvitationId'
    delete:
      operationId: deleteInvitation
      summary: Revoke an invitation (owners only)
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/tickets:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listTickets
      summary: List tickets, newest update first
      parameters:
        - name: text
          in: query
          description: A substring of the title or the number.
          schema: {$ref: '#/components/schemas/SearchText'}
        - name: status
          in: query
          schema:
            type: array
            items: {$ref: '#/components/schemas/TicketStatus'}
          x-oapi-codegen-extra-tags: {validate: 'omitnil,dive,enum'}
        - name: priority
          in: query
          schema:
            type: array
            items: {$ref: '#/components/schemas/Priority'}
          x-oapi-codegen-extra-tags: {validate: 'omitnil,dive,enum'}
        - name: assigneeId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: unassigned
          in: query
          schema: {type: boolean}
        - name: categoryId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: siteId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: assetId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: createdFrom
          in: query
          description: Inclusive.
          schema: {$ref: '#/components/schemas/Timestamp'}
        - name: createdBefore
          in: query
          description: Exclusive.
          schema: {$ref: '#/components/schemas/Timestamp'}
        - name: includeTotal
          in: query
          description: Adds `totalCount`.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createTicket
      summary: Create a ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/tickets/export:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: exportTickets
      summary: Download all tickets with their cost totals as CSV
      responses:
        '200': {$ref: '#/components/responses/CsvFile'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/tickets/{ticketId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TicketId'
    get:
      operationId: getTicket
      summary: Get a ticket with its child lists
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateTicket
      summary: Edit a ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketPatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/tickets/{ticketId}/start:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TicketId'
    post:
      operationId: startTicket
      summary: Start an open ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VersionRequest'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/tickets/{ticketId}/close:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TicketId'
    post:
      operationId: closeTicket
      summary: Close a ticket with a resolution
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketClose'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/tickets/{ticketId}/reopen:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TicketId'
    post:
      operationId: reopenTicket
      summary: Reopen a closed ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VersionRequest'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/comments:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: createComment
      summary: Add a comment to a ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentCreate'}
      responses:
        '201':
          description: The ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/costs:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: createCost
      summary: Add a cost line to a ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CostCreate'}
      responses:
        '201':
          description: The ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/costs/{costId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/CostId'
    delete:
      operationId: deleteCost
      summary: Delete a cost line
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/assets:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listAssets
      summary: List assets, newest update first
      parameters:
        - name: text
          in: query
          description: A substring of the name, the inventory number or the serial.
          schema: {$ref: '#/components/schemas/SearchText'}
        - name: siteId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: contractId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: status
          in: query
          schema:
            type: array
            items: {$ref: '#/components/schemas/AssetStatus'}
          x-oapi-codegen-extra-tags: {validate: 'omitnil,dive,enum'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssetPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createAsset
      summary: Create an asset
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssetCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Asset'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/assets/export:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: exportAssets
      summary: Download all assets as CSV
      responses:
        '200': {$ref: '#/components/responses/CsvFile'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/assets/import:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: importAssets
      summary: Create and update assets from a CSV file, matched by inventory number
      description: >-
        A file above 5,242,880 bytes, 20,000 rows or 500 columns gets 413. An
        unreadable file gets 422 with `fieldErrors.file` set to `encoding`,
        `no_rows` or `unmatched_quote=<line>`. Faulty rows get 422 with
        `faulty_rows`, and nothing is written, unless `dryRun` or
        `skipFaultyRows` is set.
      parameters:
        - name: dryRun
          in: query
          description: Returns the result without writing.
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
                options: {$ref: '#/components/schemas/ImportOptions'}
      responses:
        '200':
          description: What was imported or, with `dryRun`, would be.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportResult'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/assets/{assetId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/AssetId'
    get:
      operationId: getAsset
      summary: Get an asset with its documents
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Asset'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateAsset
      summary: Edit an asset
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssetPatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Asset'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteAsset
      summary: Delete an asset that has no unclosed ticket
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/sites:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listSites
      summary: List the sites
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createSite
      summary: Create a site
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SiteCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/sites/{siteId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/SiteId'
    patch:
      operationId: updateSite
      summary: Edit a site
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SitePatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteSite
      summary: Delete a site that is not in use
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/contracts:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listContracts
      summary: List the contracts
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContractList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createContract
      summary: Create a contract
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContractCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contract'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/contracts/{contractId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/ContractId'
    patch:
      operationId: updateContract
      summary: Edit a contract
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContractPatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contract'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteContract
      summary: Delete a contract that is not in use
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/categories:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listCategories
      summary: List the categories
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CategoryList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createCategory
      summary: Create a category
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CategoryCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Category'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/categories/{categoryId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/CategoryId'
    patch:
      operationId: updateCategory
      summary: Edit a category
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CategoryPatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Category'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteCategory
      summary: Delete a category that is not in use
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/templates:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listTemplates
      summary: List the templates
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TemplateList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createTemplate
      summary: Create a template
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TemplateCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Template'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/templates/{templateId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TemplateId'
    patch:
      operationId: updateTemplate
      summary: Edit a template
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TemplatePatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Template'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteTemplate
      summary: Delete a template
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/queries:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listSavedQueries
      summary: List the user's saved queries
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedQueryList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createSavedQuery
      summary: Create a saved query
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SavedQueryCreate'}
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedQuery'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/queries/{queryId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/QueryId'
    patch:
      operationId: updateSavedQuery
      summary: Edit a saved query
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SavedQueryPatch'}
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedQuery'}
        '204': {$ref: '#/components/responses/RecordDeleted'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteSavedQuery
      summary: Delete a saved query
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/files:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: createFile
      summary: Start or resume an upload
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileCreate'}
      responses:
        '200':
          description: The record of a known `id`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileUpload'}
        '201':
          description: The new record.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileUpload'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/files/{fileId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/FileId'
    delete:
      operationId: deleteFile
      summary: Delete a file or cancel its upload
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/files/{fileId}/chunks/{index}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/FileId'
      - $ref: '#/components/parameters/ChunkIndex'
    put:
      operationId: putFileChunk
      summary: Store one chunk
      description: >-
        Every chunk but the last decodes to 716,800 bytes.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileChunk'}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/files/{fileId}/complete:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/FileId'
    post:
      operationId: completeFile
      summary: Verify the chunks, the size and the SHA-256
      responses:
        '200':
          description: The ready record, also when the request is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileRecord'}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/files/{fileId}/content:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/FileId'
    get:
      operationId: getFileContent
      summary: Download a file
      responses:
        '200':
          description: The stored bytes.
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
  /w/{workspaceId}/files/{fileId}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/FileId'
    get:
      operationId: getFileThumbnail
      summary: Download the thumbnail of an image
      responses:
        '200':
          description: An upright JPEG whose longest edge is at most 400 px.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}

  parameters:
    WorkspaceId:
      name: workspaceId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    InvitationId:
      name: invitationId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    UserId:
      name: userId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    TicketId:
      name: ticketId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    CostId:
      name: costId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    AssetId:
      name: assetId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    SiteId:
      name: siteId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    ContractId:
      name: contractId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    CategoryId:
      name: categoryId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    TemplateId:
      name: templateId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    QueryId:
      name: queryId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    FileId:
      name: fileId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    ChunkIndex:
      name: index
      in: path
      required: true
      schema: {type: integer, minimum: 0}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous response.
      schema: {type: string}
    Limit:
      name: limit
      in: query
      description: The page size. 50 when absent.
      schema: {type: integer, minimum: 1, maximum: 200}
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=200'}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key changes nothing, and returns the current record or the same error.
      schema: {type: string, minLength: 1, maxLength: 128}
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=128,printascii'}

  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
    CsvFile:
      description: Comma-separated UTF-8 with a byte order mark.
      headers:
        Content-Disposition:
          required: true
          schema: {type: string}
      content:
        text/csv:
          schema: {type: string, format: binary}
    RecordDeleted:
      description: The `Idempotency-Key` repeats an accepted write whose record has since been deleted.

  schemas:
    # Scalars. Each limit is declared here once, with its validator tag.
    Id: {type: string, format: uuid}
    NullableId: {type: string, format: uuid, nullable: true}
    Timestamp: {type: string, format: date-time}
    NullableTimestamp: {type: string, format: date-time, nullable: true}
    Version:
      type: integer
      minimum: 1
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1'}
    Date:
      type: string
      pattern: '^\d{4}-\d{2}-\d{2}$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,date'}
    NullableDate:
      type: string
      nullable: true
      pattern: '^\d{4}-\d{2}-\d{2}$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,date'}
    Price:
      type: string
      pattern: '^\d{1,9}(\.\d{1,2})?$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,price'}
    NullablePrice:
      type: string
      nullable: true
      pattern: '^\d{1,9}(\.\d{1,2})?$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,price'}
    Quantity:
      type: string
      description: Greater than 0.
      pattern: '^\d{1,6}(\.\d{1,3})?$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,quantity'}
    Amount: {type: string, pattern: '^\d+\.\d{2}$'}
    Currency:
      type: string
      pattern: '^[A-Z]{3}$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,iso4217'}
    EmailAddress:
      type: string
      maxLength: 254
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=254,email'}
    Sha256:
      type: string
      pattern: '^[0-9a-f]{64}$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,sha256'}
    SearchText:
      type: string
      maxLength: 200
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=200'}
    NullableSearchText:
      type: string
      nullable: true
      maxLength: 200
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=200'}
    WorkspaceName:
      type: string
      minLength: 2
      maxLength: 60
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=2,max=60'}
    TicketTitle:
      type: string
      minLength: 3
      maxLength: 120
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=3,max=120'}
    LongText:
      type: string
      maxLength: 5000
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=5000'}
    NullableLongText:
      type: string
      nullable: true
      maxLength: 5000
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=5000'}
    CommentBody:
      type: string
      minLength: 1
      maxLength: 5000
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=5000'}
    Resolution:
      type: string
      minLength: 5
      maxLength: 5000
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=5,max=5000'}
    CostDescription:
      type: string
      minLength: 1
      maxLength: 200
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=200'}
    AssetName:
      type: string
      minLength: 2
      maxLength: 80
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=2,max=80'}
    InventoryNo:
      type: string
      minLength: 1
      maxLength: 64
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=64'}
    SiteCode:
      type: string
      minLength: 1
      maxLength: 10
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=10'}
    ShortText:
      type: string
      minLength: 1
      maxLength: 80
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=80'}
    NullableShortText:
      type: string
      nullable: true
      maxLength: 80
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=80'}
    FileName:
      type: string
      minLength: 1
      maxLength: 255
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=255'}
    MimeType:
      type: string
      minLength: 3
      maxLength: 255
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=3,max=255'}
    Role:
      type: string
      enum: [owner, admin]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    Priority:
      type: string
      enum: [low, normal, high, critical]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    TicketStatus:
      type: string
      enum: [open, in_progress, closed]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    AssetStatus:
      type: string
      enum: [in_stock, in_use, repair, retired]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    CategoryKind:
      type: string
      enum: [ticket, asset]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    FileParentType:
      type: string
      enum: [ticket, asset]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    FileKind:
      type: string
      enum: [image, attachment, document]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}

    # Errors
    ErrorCode:
      type: string
      enum:
        [
          bad_request,
          unauthenticated,
          forbidden,
          not_found,
          workspace_not_found,
          stale_version,
          inventory_used,
          asset_in_use,
          record_in_use,
          ticket_closed,
          invalid_transition,
          already_exists,
          last_owner,
          cursor_expired,
          payload_too_large,
          rate_limited,
          unavailable,
          validation_failed,
          currency_mismatch,
          file_limit_reached,
          record_limit_reached,
          upload_incomplete,
          checksum_mismatch,
          idempotency_key_reused,
          internal_error,
        ]
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message:
          {
            type: string,
            description: Technical text that is not shown to users.,
          }
        fieldErrors:
          {
            type: object,
            description: The violated rule by field name.,
            additionalProperties: {type: string},
          }
        currentRecord:
          {
            type: object,
            description: The record of a `stale_version` error.,
            additionalProperties: true,
            x-go-type: any,
          }
        blockingTickets:
          type: array
          items: {$ref: '#/components/schemas/TicketSummary'}
    ServiceStatus:
      type: object
      required: [status]
      properties:
        status: {type: string}

    # Accounts and workspaces
    User:
      type: object
      required: [id, email, displayName]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        email: {type: string}
        displayName: {type: string}
    Workspace:
      type: object
      required: [id, name, currency, ownerId, createdAt, role, memberCount]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/WorkspaceName'}
        currency: {$ref: '#/components/schemas/Currency'}
        ownerId: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        role: {$ref: '#/components/schemas/Role'}
        memberCount: {type: integer}
    WorkspaceList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Workspace'}
        nextCursor: {type: string, nullable: true}
    WorkspaceCreate:
      type: object
      required: [name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/WorkspaceName'}
    WorkspacePatch:
      type: object
      properties:
        name: {$ref: '#/components/schemas/WorkspaceName'}
        currency: {$ref: '#/components/schemas/Currency'}
    WorkspaceSettings:
      type: object
      required: [name, currency]
      properties:
        name: {$ref: '#/components/schemas/WorkspaceName'}
        currency: {$ref: '#/components/schemas/Currency'}
    Member:
      type: object
      required:
        [userId, workspaceId, email, displayName, role, joinedAt, removedAt]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        email: {type: string}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        joinedAt: {$ref: '#/components/schemas/Timestamp'}
        removedAt: {$ref: '#/components/schemas/NullableTimestamp'}
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Member'}
        nextCursor: {type: string, nullable: true}
    MemberPatch:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/Role'}
    Invitation:
      type: object
      required:
        [
          id,
          workspaceId,
          workspaceName,
          email,
          role,
          invitedByName,
          createdAt,
          expiresAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        workspaceName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        invitedByName: {type: string}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
    InvitationList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Invitation'}
        nextCursor: {type: string, nullable: true}
    InvitationCreate:
      type: object
      required: [email, role]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
        role: {$ref: '#/components/schemas/Role'}

    # Tickets
    TicketSummary:
      type: object
      required:
        [
          id,
          workspaceId,
          number,
          title,
          categoryId,
          priority,
          status,
          siteId,
          assetId,
          deletedAssetLabel,
          assigneeId,
          createdBy,
          createdAt,
          updatedAt,
          closedAt,
          costTotal,
          currency,
          firstImageId,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        number: {type: integer}
        title: {$ref: '#/components/schemas/TicketTitle'}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        priority: {$ref: '#/components/schemas/Priority'}
        status: {$ref: '#/components/schemas/TicketStatus'}
        siteId: {$ref: '#/components/schemas/NullableId'}
        assetId: {$ref: '#/components/schemas/NullableId'}
        deletedAssetLabel:
          {
            type: string,
            nullable: true,
            description: The name and inventory number of a linked asset that was deleted.,
          }
        assigneeId: {$ref: '#/components/schemas/NullableId'}
        createdBy: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        closedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        costTotal: {$ref: '#/components/schemas/Amount'}
        currency: {type: string, nullable: true}
        firstImageId: {$ref: '#/components/schemas/NullableId'}
        version: {$ref: '#/components/schemas/Version'}
    Ticket:
      description: >-
        Child lists are oldest first. `files` holds ready files only.
      allOf:
        - $ref: '#/components/schemas/TicketSummary'
        - type: object
          required: [description, resolution, comments, costs, files, events]
          properties:
            description: {$ref: '#/components/schemas/LongText'}
            resolution: {type: string, nullable: true}
            comments:
              type: array
              items: {$ref: '#/components/schemas/TicketComment'}
            costs:
              type: array
              items: {$ref: '#/components/schemas/CostLine'}
            files:
              type: array
              items: {$ref: '#/components/schemas/FileRecord'}
            events:
              type: array
              items: {$ref: '#/components/schemas/TicketEvent'}
    TicketCreate:
      type: object
      required: [title]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/TicketTitle'}
        description: {$ref: '#/components/schemas/LongText'}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        priority: {$ref: '#/components/schemas/Priority'}
        siteId: {$ref: '#/components/schemas/NullableId'}
        assetId: {$ref: '#/components/schemas/NullableId'}
        assigneeId: {$ref: '#/components/schemas/NullableId'}
    TicketPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        title: {$ref: '#/components/schemas/TicketTitle'}
        description: {$ref: '#/components/schemas/LongText'}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        priority: {$ref: '#/components/schemas/Priority'}
        siteId: {$ref: '#/components/schemas/NullableId'}
        assetId: {$ref: '#/components/schemas/NullableId'}
        assigneeId: {$ref: '#/components/schemas/NullableId'}
    VersionRequest:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
    TicketClose:
      type: object
      required: [version, resolution]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        resolution: {$ref: '#/components/schemas/Resolution'}
    TicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/TicketSummary'}
        nextCursor: {type: string, nullable: true}
        totalCount: {type: integer}
    TicketComment:
      type: object
      required: [id, ticketId, authorId, body, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        ticketId: {$ref: '#/components/schemas/Id'}
        authorId: {$ref: '#/components/schemas/Id'}
        body: {$ref: '#/components/schemas/CommentBody'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    CommentCreate:
      type: object
      required: [ticketId, body]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        ticketId: {$ref: '#/components/schemas/Id'}
        body: {$ref: '#/components/schemas/CommentBody'}
    CostLine:
      type: object
      required:
        [
          id,
          ticketId,
          description,
          quantity,
          unitPrice,
          currency,
          amount,
          createdBy,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        ticketId: {$ref: '#/components/schemas/Id'}
        description: {$ref: '#/components/schemas/CostDescription'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        unitPrice: {$ref: '#/components/schemas/Price'}
        currency: {$ref: '#/components/schemas/Currency'}
        amount: {$ref: '#/components/schemas/Amount'}
        createdBy: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    CostCreate:
      type: object
      required: [ticketId, description, quantity, unitPrice, currency]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        ticketId: {$ref: '#/components/schemas/Id'}
        description: {$ref: '#/components/schemas/CostDescription'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        unitPrice: {$ref: '#/components/schemas/Price'}
        currency: {$ref: '#/components/schemas/Currency'}
    TicketEventType:
      type: string
      enum:
        [
          created,
          field_changed,
          assigned,
          started,
          closed,
          reopened,
          cost_removed,
          file_removed,
        ]
    TicketEvent:
      description: >-
        `oldValue` and `newValue` are text as of the event, so a reference is its
        record's name. `closed` has the resolution in `newValue`. `cost_removed`
        and `file_removed` have the description or the file name in `oldValue`.
      type: object
      required:
        [id, type, actorId, field, oldValue, newValue, ticketVersion, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/TicketEventType'}
        actorId: {$ref: '#/components/schemas/Id'}
        field:
          {
            type: string,
            nullable: true,
            description: The `TicketPatch` field of a `field_changed` or `assigned` event.,
          }
        oldValue: {type: string, nullable: true}
        newValue: {type: string, nullable: true}
        ticketVersion:
          {
            type: integer,
            description: The version of the ticket after the event.,
          }
        createdAt: {$ref: '#/components/schemas/Timestamp'}

    # Assets
    Asset:
      description: >-
        `updatedBy` is the user who made the current version.
      type: object
      required:
        [
          id,
          workspaceId,
          name,
          inventoryNo,
          typeCategoryId,
          manufacturer,
          model,
          serial,
          siteId,
          contractId,
          status,
          purchaseDate,
          purchasePrice,
          notes,
          files,
          createdAt,
          updatedAt,
          updatedBy,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/AssetName'}
        inventoryNo: {$ref: '#/components/schemas/InventoryNo'}
        typeCategoryId: {$ref: '#/components/schemas/NullableId'}
        manufacturer: {$ref: '#/components/schemas/NullableShortText'}
        model: {$ref: '#/components/schemas/NullableShortText'}
        serial: {$ref: '#/components/schemas/NullableShortText'}
        siteId: {$ref: '#/components/schemas/Id'}
        contractId: {$ref: '#/components/schemas/NullableId'}
        status: {$ref: '#/components/schemas/AssetStatus'}
        purchaseDate: {$ref: '#/components/schemas/NullableDate'}
        purchasePrice: {$ref: '#/components/schemas/NullablePrice'}
        notes: {$ref: '#/components/schemas/NullableLongText'}
        files:
          type: array
          items: {$ref: '#/components/schemas/FileRecord'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        updatedBy: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    AssetCreate:
      type: object
      required: [name, inventoryNo, siteId]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/AssetName'}
        inventoryNo: {$ref: '#/components/schemas/InventoryNo'}
        typeCategoryId: {$ref: '#/components/schemas/NullableId'}
        manufacturer: {$ref: '#/components/schemas/NullableShortText'}
        model: {$ref: '#/components/schemas/NullableShortText'}
        serial: {$ref: '#/components/schemas/NullableShortText'}
        siteId: {$ref: '#/components/schemas/Id'}
        contractId: {$ref: '#/components/schemas/NullableId'}
        status: {$ref: '#/components/schemas/AssetStatus'}
        purchaseDate: {$ref: '#/components/schemas/NullableDate'}
        purchasePrice: {$ref: '#/components/schemas/NullablePrice'}
        notes: {$ref: '#/components/schemas/NullableLongText'}
    AssetPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/AssetName'}
        inventoryNo: {$ref: '#/components/schemas/InventoryNo'}
        typeCategoryId: {$ref: '#/components/schemas/NullableId'}
        manufacturer: {$ref: '#/components/schemas/NullableShortText'}
        model: {$ref: '#/components/schemas/NullableShortText'}
        serial: {$ref: '#/components/schemas/NullableShortText'}
        siteId: {$ref: '#/components/schemas/Id'}
        contractId: {$ref: '#/components/schemas/NullableId'}
        status: {$ref: '#/components/schemas/AssetStatus'}
        purchaseDate: {$ref: '#/components/schemas/NullableDate'}
        purchasePrice: {$ref: '#/components/schemas/NullablePrice'}
        notes: {$ref: '#/components/schemas/NullableLongText'}
    AssetPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Asset'}
        nextCursor: {type: string, nullable: true}

    # Asset import
    ImportField:
      type: string
      enum:
        [
          inventoryNo,
          name,
          type,
          manufacturer,
          model,
          serial,
          site,
          contract,
          status,
          purchaseDate,
          purchasePrice,
          notes,
        ]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    DateOrder:
      type: string
      enum: [day_first, month_first]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,enum'}
    ColumnMapping:
      type: object
      required: [field, column]
      properties:
        field: {$ref: '#/components/schemas/ImportField'}
        column:
          type: string
          nullable: true
          description: The name of a column. With null, the field is not imported.
    ImportOptions:
      type: object
      properties:
        columnMappings:
          type: array
          description: A field that is not listed takes the column that is recognized by its name.
          items: {$ref: '#/components/schemas/ColumnMapping'}
        dateOrder: {$ref: '#/components/schemas/DateOrder'}
        defaultSiteId: {$ref: '#/components/schemas/Id'}
        skipFaultyRows: {type: boolean}
    ImportColumn:
      type: object
      required: [name, sampleValue]
      properties:
        name: {type: string, description: Unique within the file.}
        sampleValue:
          type: string
          description: The start of the first non-empty cell.
    RowErrorCode:
      type: string
      enum:
        [
          misaligned_row,
          required,
          too_short,
          too_long,
          duplicate_inventory_no,
          scientific_notation,
          missing_site,
          unknown_contract,
          ambiguous_reference,
          unknown_status,
          invalid_date,
          ambiguous_date,
          invalid_price,
          ambiguous_price,
          currency_mismatch,
        ]
    RowError:
      type: object
      required: [line, code, message, value]
      properties:
        line: {type: integer, description: The first line of the file is 1.}
        code: {$ref: '#/components/schemas/RowErrorCode'}
        message:
          type: string
          description: Technical text. The app words its own by `code`.
        field: {$ref: '#/components/schemas/ImportField'}
        column:
          type: string
          description: Absent for `misaligned_row` and for a field without a column.
        value: {type: string, description: The start of the cell.}
        limit:
          type: integer
          description: The length limit of `too_short` and `too_long`.
        firstLine:
          type: integer
          description: The earlier line of `duplicate_inventory_no`.
    ImportResult:
      type: object
      required:
        [
          createdCount,
          updatedCount,
          unchangedCount,
          faultyRowCount,
          clearedValueCount,
          missingSiteCount,
          rowErrors,
          headerLine,
          columns,
          columnMappings,
          newSiteNames,
          newTypeNames,
          ambiguousDate,
        ]
      properties:
        createdCount: {type: integer}
        updatedCount: {type: integer}
        unchangedCount: {type: integer}
        faultyRowCount: {type: integer}
        clearedValueCount:
          type: integer
          description: The stored values that an empty cell clears.
        missingSiteCount:
          type: integer
          description: The new assets whose row has no site. They take `defaultSiteId`.
        rowErrors:
          type: array
          description: The first 1,000 errors, by line.
          items: {$ref: '#/components/schemas/RowError'}
        headerLine: {type: integer}
        columns:
          type: array
          items: {$ref: '#/components/schemas/ImportColumn'}
        columnMappings:
          type: array
          description: One entry for each field.
          items: {$ref: '#/components/schemas/ColumnMapping'}
        newSiteNames:
          type: array
          items: {type: string}
        newTypeNames:
          type: array
          items: {type: string}
        ambiguousDate:
          type: string
          nullable: true
          description: A cell of the date column, if that column does not determine `dateOrder`.

    # Master data and saved queries
    Site:
      type: object
      required: [id, workspaceId, name, code, city, active, updatedBy, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        code: {$ref: '#/components/schemas/SiteCode'}
        city: {$ref: '#/components/schemas/NullableShortText'}
        active: {type: boolean}
        updatedBy: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    SiteCreate:
      type: object
      required: [name, code]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        code: {$ref: '#/components/schemas/SiteCode'}
        city: {$ref: '#/components/schemas/NullableShortText'}
        active: {type: boolean}
    SitePatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/ShortText'}
        code: {$ref: '#/components/schemas/SiteCode'}
        city: {$ref: '#/components/schemas/NullableShortText'}
        active: {type: boolean}
    SiteWithAssetCount:
      allOf:
        - $ref: '#/components/schemas/Site'
        - type: object
          required: [assetCount]
          properties:
            assetCount: {type: integer}
    SiteList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SiteWithAssetCount'}
        nextCursor: {type: string, nullable: true}
    Contract:
      type: object
      required:
        [
          id,
          workspaceId,
          title,
          vendor,
          contractNo,
          startDate,
          endDate,
          monthlyCost,
          currency,
          updatedBy,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/ShortText'}
        vendor: {$ref: '#/components/schemas/ShortText'}
        contractNo: {$ref: '#/components/schemas/ShortText'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/NullableDate'}
        monthlyCost: {$ref: '#/components/schemas/NullablePrice'}
        currency: {$ref: '#/components/schemas/Currency'}
        updatedBy: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    ContractCreate:
      type: object
      required: [title, vendor, contractNo, startDate]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/ShortText'}
        vendor: {$ref: '#/components/schemas/ShortText'}
        contractNo: {$ref: '#/components/schemas/ShortText'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/NullableDate'}
        monthlyCost: {$ref: '#/components/schemas/NullablePrice'}
        currency: {$ref: '#/components/schemas/Currency'}
    ContractPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        title: {$ref: '#/components/schemas/ShortText'}
        vendor: {$ref: '#/components/schemas/ShortText'}
        contractNo: {$ref: '#/components/schemas/ShortText'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/NullableDate'}
        monthlyCost: {$ref: '#/components/schemas/NullablePrice'}
        currency: {$ref: '#/components/schemas/Currency'}
    ContractWithAssetCount:
      allOf:
        - $ref: '#/components/schemas/Contract'
        - type: object
          required: [assetCount]
          properties:
            assetCount: {type: integer}
    ContractList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ContractWithAssetCount'}
        nextCursor: {type: string, nullable: true}
    Category:
      type: object
      required: [id, workspaceId, name, kind, updatedBy, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        kind: {$ref: '#/components/schemas/CategoryKind'}
        updatedBy: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    CategoryCreate:
      type: object
      required: [name, kind]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        kind: {$ref: '#/components/schemas/CategoryKind'}
    CategoryPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/ShortText'}
    CategoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Category'}
        nextCursor: {type: string, nullable: true}
    Template:
      type: object
      required:
        [
          id,
          workspaceId,
          name,
          title,
          description,
          categoryId,
          priority,
          updatedBy,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        title: {$ref: '#/components/schemas/TicketTitle'}
        description: {$ref: '#/components/schemas/LongText'}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        priority: {$ref: '#/components/schemas/Priority'}
        updatedBy: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    TemplateCreate:
      type: object
      required: [name, title]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        title: {$ref: '#/components/schemas/TicketTitle'}
        description: {$ref: '#/components/schemas/LongText'}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        priority: {$ref: '#/components/schemas/Priority'}
    TemplatePatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/ShortText'}
        title: {$ref: '#/components/schemas/TicketTitle'}
        description: {$ref: '#/components/schemas/LongText'}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        priority: {$ref: '#/components/schemas/Priority'}
    TemplateList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Template'}
        nextCursor: {type: string, nullable: true}
    SavedQuery:
      type: object
      required:
        [
          id,
          workspaceId,
          name,
          text,
          statuses,
          priorities,
          assigneeId,
          unassigned,
          categoryId,
          siteId,
          assetId,
          from,
          to,
          ownerId,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workspaceId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        text: {$ref: '#/components/schemas/NullableSearchText'}
        statuses:
          type: array
          items: {$ref: '#/components/schemas/TicketStatus'}
          uniqueItems: true
          x-oapi-codegen-extra-tags: {validate: 'omitnil,unique,dive,enum'}
        priorities:
          type: array
          items: {$ref: '#/components/schemas/Priority'}
          uniqueItems: true
          x-oapi-codegen-extra-tags: {validate: 'omitnil,unique,dive,enum'}
        assigneeId: {$ref: '#/components/schemas/NullableId'}
        unassigned: {type: boolean}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        siteId: {$ref: '#/components/schemas/NullableId'}
        assetId: {$ref: '#/components/schemas/NullableId'}
        from: {$ref: '#/components/schemas/NullableDate'}
        to: {$ref: '#/components/schemas/NullableDate'}
        ownerId: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    SavedQueryCreate:
      type: object
      required: [name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/ShortText'}
        text: {$ref: '#/components/schemas/NullableSearchText'}
        statuses:
          type: array
          items: {$ref: '#/components/schemas/TicketStatus'}
          uniqueItems: true
          x-oapi-codegen-extra-tags: {validate: 'omitnil,unique,dive,enum'}
        priorities:
          type: array
          items: {$ref: '#/components/schemas/Priority'}
          uniqueItems: true
          x-oapi-codegen-extra-tags: {validate: 'omitnil,unique,dive,enum'}
        assigneeId: {$ref: '#/components/schemas/NullableId'}
        unassigned: {type: boolean}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        siteId: {$ref: '#/components/schemas/NullableId'}
        assetId: {$ref: '#/components/schemas/NullableId'}
        from: {$ref: '#/components/schemas/NullableDate'}
        to: {$ref: '#/components/schemas/NullableDate'}
    SavedQueryPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/ShortText'}
        text: {$ref: '#/components/schemas/NullableSearchText'}
        statuses:
          type: array
          items: {$ref: '#/components/schemas/TicketStatus'}
          uniqueItems: true
          x-oapi-codegen-extra-tags: {validate: 'omitnil,unique,dive,enum'}
        priorities:
          type: array
          items: {$ref: '#/components/schemas/Priority'}
          uniqueItems: true
          x-oapi-codegen-extra-tags: {validate: 'omitnil,unique,dive,enum'}
        assigneeId: {$ref: '#/components/schemas/NullableId'}
        unassigned: {type: boolean}
        categoryId: {$ref: '#/components/schemas/NullableId'}
        siteId: {$ref: '#/components/schemas/NullableId'}
        assetId: {$ref: '#/components/schemas/NullableId'}
        from: {$ref: '#/components/schemas/NullableDate'}
        to: {$ref: '#/components/schemas/NullableDate'}
    SavedQueryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SavedQuery'}
        nextCursor: {type: string, nullable: true}

    # Files
    FileState:
      type: string
      enum: [uploading, ready, failed]
    FileRecord:
      type: object
      required:
        [
          id,
          parentType,
          parentId,
          kind,
          fileName,
          mimeType,
          sizeBytes,
          sha256,
          chunkCount,
          uploadedBy,
          uploadedAt,
          state,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        parentType: {$ref: '#/components/schemas/FileParentType'}
        parentId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/FileKind'}
        fileName: {$ref: '#/components/schemas/FileName'}
        mimeType: {$ref: '#/components/schemas/MimeType'}
        sizeBytes:
          {
            type: integer,
            description: From 1 to 5242880. A larger value gets 413.,
          }
        sha256: {$ref: '#/components/schemas/Sha256'}
        chunkCount: {type: integer}
        uploadedBy: {$ref: '#/components/schemas/Id'}
        uploadedAt: {$ref: '#/components/schemas/Timestamp'}
        state: {$ref: '#/components/schemas/FileState'}
    FileUpload:
      allOf:
        - $ref: '#/components/schemas/FileRecord'
        - type: object
          required: [receivedChunkIndexes]
          properties:
            receivedChunkIndexes:
              type: array
              items: {type: integer}
    FileCreate:
      type: object
      required:
        [parentType, parentId, kind, fileName, mimeType, sizeBytes, sha256]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        parentType: {$ref: '#/components/schemas/FileParentType'}
        parentId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/FileKind'}
        fileName: {$ref: '#/components/schemas/FileName'}
        mimeType: {$ref: '#/components/schemas/MimeType'}
        sizeBytes:
          {
            type: integer,
            description: From 1 to 5242880. A larger value gets 413.,
          }
        sha256: {$ref: '#/components/schemas/Sha256'}
    FileChunk:
      type: object
      required: [data]
      properties:
        data: {type: string, format: byte}

    # Change feed
    Resource:
      type: string
      enum:
        [
          tickets,
          assets,
          sites,
          contracts,
          categories,
          templates,
          queries,
          members,
        ]
    Deletion:
      type: object
      required: [resource, id]
      properties:
        resource: {$ref: '#/components/schemas/Resource'}
        id: {$ref: '#/components/schemas/Id'}
    ChangePage:
      type: object
      required:
        [
          workspace,
          tickets,
          assets,
          sites,
          contracts,
          categories,
          templates,
          queries,
          members,
          deletions,
          revision,
          nextCursor,
          hasMore,
        ]
      properties:
        workspace: {$ref: '#/components/schemas/WorkspaceSettings'}
        tickets:
          type: array
          items: {$ref: '#/components/schemas/Ticket'}
        assets:
          type: array
          items: {$ref: '#/components/schemas/Asset'}
        sites:
          type: array
          items: {$ref: '#/components/schemas/Site'}
        contracts:
          type: array
          items: {$ref: '#/components/schemas/Contract'}
        categories:
          type: array
          items: {$ref: '#/components/schemas/Category'}
        templates:
          type: array
          items: {$ref: '#/components/schemas/Template'}
        queries:
          type: array
          items: {$ref: '#/components/schemas/SavedQuery'}
        members:
          type: array
          items: {$ref: '#/components/schemas/Member'}
        deletions:
          type: array
          items: {$ref: '#/components/schemas/Deletion'}
        revision:
          {
            type: integer,
            format: int64,
            description: The workspace revision that `nextCursor` has reached.,
          }
        nextCursor: {type: string}
        hasMore: {type: boolean}
