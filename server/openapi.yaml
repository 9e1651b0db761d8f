openapi: 3.0.3
info:
  title: Tagtrail API
  version: 1.0.0
paths:
  /arrival-reports/{id}/resolution:
    post:
      operationId: resolveArrivalReport
      description: Confirm or dismiss a report without changing a record. A resolved
        report keeps its status.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - arrival-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArrivalResolutionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/authorize:
    get:
      operationId: authorizeDevice
      description: Start the OAuth authorization code flow in the system browser.
      parameters:
      - in: query
        name: client_id
        schema:
          type: string
          minLength: 1
          pattern: ^tagtrail$
        required: true
      - in: query
        name: code_challenge
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{43}$
        required: true
      - in: query
        name: code_challenge_method
        schema:
          type: string
          minLength: 1
          pattern: ^S256$
        required: true
      - in: query
        name: redirect_uri
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: response_type
        schema:
          type: string
          minLength: 1
          pattern: ^code$
        required: true
      - in: query
        name: state
        schema:
          type: string
          minLength: 1
          maxLength: 512
        required: true
      tags:
      - auth
      responses:
        '302':
          description: To the login page, then to `redirect_uri` with `code` and `state`.
        '400':
          content:
            text/html:
              schema:
                type: string
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A parameter is invalid.
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/revoke:
    post:
      operationId: revokeDeviceSession
      description: End the device session of `token`, or else of the bearer token.
        An invalid `token` also gets 200.
      tags:
      - auth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/RevocationRequest'
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OAuthError'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/token:
    post:
      operationId: issueTokens
      description: Exchange an authorization code or a refresh token for an access
        token.
      tags:
      - auth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/GrantRequest'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OAuthError'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /changes:
    get:
      operationId: getChanges
      description: List the incidents with a changed notification, destination, unit
        or arrival report for the user.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The previous response's `cursor`. Omit it in the first request.
      - in: query
        name: wait
        schema:
          type: boolean
        description: With `since`, holds a request that has nothing new for at most
          25 seconds.
      tags:
      - changes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Changes'
          description: ''
        '204':
          description: '`wait` is true and nothing is new. `since` remains valid.'
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities:
    get:
      operationId: listFacilities
      description: List the facilities of the user's organisation, its partners and
        its incidents' participants.
      tags:
      - facilities
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Facility'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Confirm that the server is reachable. HEAD is also accepted.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents:
    get:
      operationId: listIncidents
      description: List the user's active incidents and those closed within 7 days,
        newest first.
      tags:
      - incidents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createIncident
      description: Create an incident in which the user's organisation and its partners
        participate.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IncidentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents/{id}/arrival-reports:
    post:
      operationId: createArrivalReport
      description: Report a tag at the receiver's facility. The response is the same
        whether or not a record has the tag.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArrivalReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents/{id}/capacity:
    put:
      operationId: setCapacity
      description: State the capacity of the receiver's facility. An older statement
        never replaces a newer one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CapacityRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents/{id}/close:
    post:
      operationId: closeIncident
      description: Set the status of an incident of the supervisor's organisation.
        A closed incident is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents/{id}/records:
    get:
      operationId: getRecordFeed
      description: Read an incident's changes in commit order. After a 410, download
        again without `since`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: The previous response's `cursor`. Omit it in the first request.
      - in: query
        name: wait
        schema:
          type: boolean
        description: With `since`, holds a request that has nothing new for at most
          25 seconds.
      tags:
      - incidents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordFeed'
          description: ''
        '204':
          description: '`wait` is true and nothing is new. `since` remains valid.'
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents/{id}/reopen:
    post:
      operationId: reopenIncident
      description: Set the status of an incident of the supervisor's organisation.
        A closed incident is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /incidents/{id}/summary:
    get:
      operationId: getIncidentSummary
      description: Count an incident's records for a supervisor, except those deleted
        or discharged as duplicates.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentSummary'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      description: Return the profile and roles of the signed-in user.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      description: List the notifications of one record, or of one facility across
        recent incidents, newest first.
      parameters:
      - in: query
        name: facilityId
        schema:
          type: string
          format: uuid
      - in: query
        name: recordId
        schema:
          type: string
          format: uuid
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationWithTag'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sendNotification
      description: Notify a facility and make it the record's destination. After arrival
        this is 409 `stale_status`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationWithTag'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/reply:
    post:
      operationId: replyToNotification
      description: Confirm or divert. A closed notification, or a diversion after
        arrival, is 409 `stale_status`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationReplyRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationWithTag'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos:
    post:
      operationId: createPhoto
      description: Add a photo to a record. A non-image is 400 `invalid_image`, an
        oversized one 413 `payload_too_large`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/file:
    get:
      operationId: getPhotoFile
      description: Download a photo of a visible record. Each download is audited.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      description: Download a photo of a visible record. Each download is audited.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{id}:
    put:
      operationId: upsertRecord
      description: Create or edit a record. A 409 `version_conflict` or `duplicate_tag`
        carries the stored `record`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteRecord
      description: Soft-delete a registered record and release its tag number.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{id}/assessments:
    post:
      operationId: createAssessment
      description: Add an assessment to a record without changing its `version`. The
        server computes `positive`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssessmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assessment'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{id}/assignment:
    post:
      operationId: assignUnit
      description: Set or clear a record's unit without changing its `version`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{id}/status-events:
    post:
      operationId: createStatusEvent
      description: Change a record's status, not its `version`. See 400 `invalid_transition`
        and 409 `stale_status`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: A retry with the same key and body gets the first successful
          response again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusEventRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/batch:
    post:
      operationId: upsertRecords
      description: Upsert up to 100 distinct records of one incident. Each item is
        answered as its PUT would be.
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              type: array
              items:
                $ref: '#/components/schemas/BatchItemRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BatchResult'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units:
    get:
      operationId: listUnits
      description: List the units of the user's organisation, its partners and its
        incidents' participants.
      tags:
      - units
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    ArrivalReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        facilityId:
          type: string
          format: uuid
        tagNumber:
          type: string
        reportedAt:
          type: string
          format: date-time
        reportedByName:
          type: string
        status:
          enum:
          - open
          - confirmed
          - dismissed
          type: string
          x-spec-enum-id: 09d38c62917e07fe
      required:
      - facilityId
      - id
      - reportedAt
      - reportedByName
      - status
      - tagNumber
    ArrivalReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tagNumber:
          type: string
          minLength: 1
          maxLength: 64
        reportedAt:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
      required:
      - id
      - tagNumber
    ArrivalResolutionRequest:
      type: object
      properties:
        status:
          enum:
          - confirmed
          - dismissed
          type: string
          x-spec-enum-id: e4766cc582f502a8
      required:
      - status
    Assessment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        type:
          enum:
          - stemi
          - stroke
          - trauma
          type: string
          x-spec-enum-id: 228fa3369b4e15d3
        answers:
          $ref: '#/components/schemas/AssessmentAnswers'
        onsetTime:
          type: string
          format: date-time
          nullable: true
        positive:
          type: boolean
        createdAt:
          type: string
          format: date-time
        createdByName:
          type: string
      required:
      - answers
      - createdAt
      - createdByName
      - id
      - onsetTime
      - positive
      - recordId
      - type
    AssessmentAnswers:
      type: object
      description: Holds only the keys of the assessment's type. An unanswered question
        has no key.
      properties:
        stElevation:
          type: boolean
        ecgTime:
          type: string
          format: date-time
        facialDroop:
          type: integer
          maximum: 1
          minimum: 0
        armDrift:
          type: integer
          maximum: 1
          minimum: 0
        speech:
          type: integer
          maximum: 1
          minimum: 0
        gcs:
          type: integer
          maximum: 15
          minimum: 3
        sbp:
          type: integer
          maximum: 300
          minimum: 0
        rr:
          type: integer
          maximum: 80
          minimum: 0
        penetratingInjury:
          type: boolean
        amputation:
          type: boolean
    AssessmentAnswersRequest:
      type: object
      description: Holds only the keys of the assessment's type. An unanswered question
        has no key.
      properties:
        stElevation:
          type: boolean
        ecgTime:
          type: string
          format: date-time
        facialDroop:
          type: integer
          maximum: 1
          minimum: 0
        armDrift:
          type: integer
          maximum: 1
          minimum: 0
        speech:
          type: integer
          maximum: 1
          minimum: 0
        gcs:
          type: integer
          maximum: 15
          minimum: 3
        sbp:
          type: integer
          maximum: 300
          minimum: 0
        rr:
          type: integer
          maximum: 80
          minimum: 0
        penetratingInjury:
          type: boolean
        amputation:
          type: boolean
    AssessmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - stemi
          - stroke
          - trauma
          type: string
          x-spec-enum-id: 228fa3369b4e15d3
        answers:
          $ref: '#/components/schemas/AssessmentAnswersRequest'
        onsetTime:
          type: string
          format: date-time
          nullable: true
          description: For a stroke, the last-known-well time.
        createdAt:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
      required:
      - answers
      - id
      - type
    AssignmentRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
          nullable: true
      required:
      - unitId
    AuthorizationCodeGrantRequest:
      type: object
      properties:
        grant_type:
          type: string
          minLength: 1
          pattern: ^authorization_code$
        client_id:
          type: string
          minLength: 1
          pattern: ^tagtrail$
        code:
          type: string
          minLength: 1
        code_verifier:
          type: string
          minLength: 1
        redirect_uri:
          type: string
          minLength: 1
      required:
      - code
      - code_verifier
      - grant_type
      - redirect_uri
    BatchItemRequest:
      type: object
      properties:
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 128
        record:
          $ref: '#/components/schemas/RecordWithIdRequest'
      required:
      - idempotencyKey
      - record
    BatchResult:
      type: object
      properties:
        status:
          type: integer
        body:
          oneOf:
          - $ref: '#/components/schemas/Record'
          - $ref: '#/components/schemas/Error'
      required:
      - body
      - status
    Capacity:
      type: object
      properties:
        facilityId:
          type: string
          format: uuid
        immediate:
          type: integer
        delayed:
          type: integer
        minor:
          type: integer
        load:
          allOf:
          - $ref: '#/components/schemas/FacilityLoad'
          description: The incident's people with this destination, including discharged
            ones.
        statedAt:
          type: string
          format: date-time
        statedByName:
          type: string
      required:
      - delayed
      - facilityId
      - immediate
      - load
      - minor
      - statedAt
      - statedByName
    CapacityRequest:
      type: object
      properties:
        immediate:
          type: integer
          maximum: 9999
          minimum: 0
        delayed:
          type: integer
          maximum: 9999
          minimum: 0
        minor:
          type: integer
          maximum: 9999
          minimum: 0
        statedAt:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
      required:
      - delayed
      - immediate
      - minor
    Changes:
      type: object
      properties:
        cursor:
          type: string
          description: The `since` value of the next request.
        incidentIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - cursor
      - incidentIds
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        message:
          type: string
        fields:
          type: object
          description: Messages of a `validation_error`, by dotted field path.
          additionalProperties:
            type: array
            items:
              type: string
        record:
          $ref: '#/components/schemas/Record'
      required:
      - code
      - message
    Facility:
      type: object
      properties:
        id:
          type: string
          format: uuid
        organisationId:
          type: string
          format: uuid
        name:
          type: string
        capabilities:
          type: array
          items:
            enum:
            - stemi
            - stroke
            - trauma
            - general
            - shelter
            - vet
            type: string
            x-spec-enum-id: 494bcf8e7719a9ec
        diversion:
          type: boolean
      required:
      - capabilities
      - diversion
      - id
      - name
      - organisationId
    FacilityCounts:
      type: object
      properties:
        facilityId:
          type: string
          format: uuid
        total:
          type: integer
        byTriage:
          $ref: '#/components/schemas/TriageCounts'
      required:
      - byTriage
      - facilityId
      - total
    FacilityLoad:
      type: object
      properties:
        immediate:
          type: integer
        delayed:
          type: integer
        minor:
          type: integer
      required:
      - delayed
      - immediate
      - minor
    GrantRequest:
      oneOf:
      - $ref: '#/components/schemas/AuthorizationCodeGrantRequest'
      - $ref: '#/components/schemas/RefreshTokenGrantRequest'
    Incident:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - mci
          - evacuation
          - event
          - clinic
          - other
          type: string
          x-spec-enum-id: ebe9ba6fcbd06796
        locationText:
          type: string
        status:
          enum:
          - active
          - closed
          type: string
          x-spec-enum-id: 5ccba8bdd59174b7
        startedAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          nullable: true
        organisationId:
          type: string
          format: uuid
        participantIds:
          type: array
          items:
            type: string
            format: uuid
        revision:
          type: integer
          description: A copy with a lower value is stale.
        capacities:
          type: array
          items:
            $ref: '#/components/schemas/Capacity'
        arrivalReports:
          type: array
          items:
            $ref: '#/components/schemas/ArrivalReport'
          description: Oldest first. All for a supervisor, the own facility's for
            a receiver, otherwise none.
      required:
      - arrivalReports
      - capacities
      - closedAt
      - id
      - locationText
      - name
      - organisationId
      - participantIds
      - revision
      - startedAt
      - status
      - type
    IncidentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - mci
          - evacuation
          - event
          - clinic
          - other
          type: string
          x-spec-enum-id: ebe9ba6fcbd06796
        locationText:
          type: string
          maxLength: 200
        startedAt:
          type: string
          format: date-time
      required:
      - id
      - name
      - type
    IncidentSummary:
      type: object
      properties:
        people:
          allOf:
          - $ref: '#/components/schemas/PeopleCounts'
          description: Records of kind `person` or `patient`.
        petCount:
          type: integer
        propertyCount:
          type: integer
      required:
      - people
      - petCount
      - propertyCount
    Location:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracy:
          type: number
          format: double
          minimum: 0
          nullable: true
          description: Radius in metres.
      required:
      - latitude
      - longitude
    LocationRequest:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracy:
          type: number
          format: double
          minimum: 0
          nullable: true
          description: Radius in metres.
      required:
      - latitude
      - longitude
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        incidentId:
          type: string
          format: uuid
        facilityId:
          type: string
          format: uuid
        etaMinutes:
          type: integer
        unitId:
          type: string
          format: uuid
          nullable: true
        assessmentIds:
          type: array
          items:
            type: string
            format: uuid
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
          description: The triage that the sender saw.
        sentBy:
          type: string
          format: uuid
        sentByName:
          type: string
        sentAt:
          type: string
          format: date-time
          description: The device's time.
        deliveredAt:
          type: string
          format: date-time
          description: The server's time.
        status:
          enum:
          - pending
          - confirmed
          - diverted
          - cancelled
          type: string
          x-spec-enum-id: a3b58220f41b7cd2
        reply:
          type: string
          nullable: true
        repliedBy:
          type: string
          format: uuid
          nullable: true
        repliedByName:
          type: string
          nullable: true
        repliedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        cancellationReason:
          enum:
          - resent
          - redirected
          - arrived_elsewhere
          - superseded
          - corrected
          - null
          type: string
          x-spec-enum-id: 757a7126d83078bc
          nullable: true
      required:
      - assessmentIds
      - cancellationReason
      - cancelledAt
      - deliveredAt
      - etaMinutes
      - facilityId
      - id
      - incidentId
      - recordId
      - repliedAt
      - repliedBy
      - repliedByName
      - reply
      - sentAt
      - sentBy
      - sentByName
      - status
      - triage
      - unitId
    NotificationReplyRequest:
      type: object
      properties:
        status:
          enum:
          - confirmed
          - diverted
          type: string
          x-spec-enum-id: 81a2aa9debada52b
        reply:
          type: string
          nullable: true
          description: 'Required for `diverted`: the reason.'
          maxLength: 200
        repliedAt:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
      required:
      - status
    NotificationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        facilityId:
          type: string
          format: uuid
        etaMinutes:
          type: integer
          maximum: 1440
          minimum: 0
        unitId:
          type: string
          format: uuid
          nullable: true
          description: Null or omitted keeps the record's unit.
        assessmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
          description: 'Default: the record''s triage.'
        sentAt:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
      required:
      - etaMinutes
      - facilityId
      - id
      - recordId
    NotificationWithTag:
      type: object
      description: For a former destination, the ETA, unit, assessments, sender and
        replier are null or empty.
      properties:
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        incidentId:
          type: string
          format: uuid
        facilityId:
          type: string
          format: uuid
        etaMinutes:
          type: integer
          nullable: true
        unitId:
          type: string
          format: uuid
          nullable: true
        assessmentIds:
          type: array
          items:
            type: string
            format: uuid
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
          description: The triage that the sender saw.
        sentBy:
          type: string
          format: uuid
          nullable: true
        sentByName:
          type: string
          nullable: true
        sentAt:
          type: string
          format: date-time
          description: The device's time.
        deliveredAt:
          type: string
          format: date-time
          description: The server's time.
        status:
          enum:
          - pending
          - confirmed
          - diverted
          - cancelled
          type: string
          x-spec-enum-id: a3b58220f41b7cd2
        reply:
          type: string
          nullable: true
        repliedBy:
          type: string
          format: uuid
          nullable: true
        repliedByName:
          type: string
          nullable: true
        repliedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        cancellationReason:
          enum:
          - resent
          - redirected
          - arrived_elsewhere
          - superseded
          - corrected
          - null
          type: string
          x-spec-enum-id: 757a7126d83078bc
          nullable: true
        tagNumber:
          type: string
          nullable: true
          readOnly: true
      required:
      - assessmentIds
      - cancellationReason
      - cancelledAt
      - deliveredAt
      - etaMinutes
      - facilityId
      - id
      - incidentId
      - recordId
      - repliedAt
      - repliedBy
      - repliedByName
      - reply
      - sentAt
      - sentBy
      - sentByName
      - status
      - tagNumber
      - triage
      - unitId
    OAuthError:
      type: object
      properties:
        error:
          type: string
          description: '`invalid_request`, `invalid_grant` or `unsupported_grant_type`.'
        error_description:
          type: string
        error_reason:
          type: string
          description: '`device_revoked`, with `invalid_grant`, if the device must
            erase its synced data.'
      required:
      - error
      - error_description
    Observation:
      type: object
      properties:
        at:
          type: string
          format: date-time
        byName:
          type: string
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
        vitals:
          allOf:
          - $ref: '#/components/schemas/Vitals'
          nullable: true
      required:
      - at
      - byName
      - triage
      - vitals
    PeopleCounts:
      type: object
      properties:
        total:
          type: integer
        byTriage:
          $ref: '#/components/schemas/TriageCounts'
        byStatus:
          $ref: '#/components/schemas/StatusCounts'
        byFacility:
          type: array
          items:
            $ref: '#/components/schemas/FacilityCounts'
          readOnly: true
          description: By destination, largest first.
      required:
      - byFacility
      - byStatus
      - byTriage
      - total
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        caption:
          type: string
        remoteKey:
          type: string
          description: The storage key. It is not a URL.
        takenAt:
          type: string
          format: date-time
        takenByName:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - caption
      - height
      - id
      - recordId
      - remoteKey
      - takenAt
      - takenByName
      - width
    PhotoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        caption:
          type: string
          maxLength: 200
        takenAt:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
        file:
          type: string
          format: binary
          description: 'At most 10 MB. Megapixels: 50 for a baseline JPEG, 13 for
            another JPEG or a PNG, 9 for a WebP.'
      required:
      - file
      - id
      - recordId
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        organisationId:
          type: string
          format: uuid
        organisationName:
          type: string
        partnerIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        roles:
          type: array
          items:
            enum:
            - responder
            - transport
            - receiver
            - supervisor
            type: string
            x-spec-enum-id: 2ad6ca5b44b5da18
        facilityId:
          type: string
          format: uuid
          nullable: true
        unitId:
          type: string
          format: uuid
          nullable: true
      required:
      - displayName
      - facilityId
      - id
      - organisationId
      - organisationName
      - partnerIds
      - roles
      - unitId
    Record:
      type: object
      properties:
        id:
          type: string
          format: uuid
        incidentId:
          type: string
          format: uuid
        kind:
          enum:
          - person
          - patient
          - pet
          - property
          type: string
          x-spec-enum-id: 542bf3faf6698eb1
        tagNumber:
          type: string
          nullable: true
        duplicateTagNumber:
          type: string
          nullable: true
        firstName:
          type: string
          nullable: true
        lastName:
          type: string
          nullable: true
        dob:
          type: string
          format: date
          nullable: true
        estimatedAge:
          type: integer
          nullable: true
        sex:
          enum:
          - m
          - f
          - x
          - unknown
          type: string
          x-spec-enum-id: 6679ec54de4c9b54
        address:
          type: string
          nullable: true
        chiefComplaint:
          type: string
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
        vitals:
          allOf:
          - $ref: '#/components/schemas/Vitals'
          nullable: true
        notes:
          type: string
        location:
          allOf:
          - $ref: '#/components/schemas/Location'
          nullable: true
        ownerId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - registered
          - awaiting_transport
          - in_transport
          - arrived
          - received
          - discharged
          type: string
          x-spec-enum-id: 128fd04a55df9917
        destinationFacilityId:
          type: string
          format: uuid
          nullable: true
        unitId:
          type: string
          format: uuid
          nullable: true
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedByName:
          type: string
        updatedAt:
          type: string
          format: date-time
        vitalsUpdatedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        revision:
          type: integer
        assessments:
          type: array
          items:
            $ref: '#/components/schemas/Assessment'
          description: Oldest first.
        observations:
          type: array
          items:
            $ref: '#/components/schemas/Observation'
          description: Oldest first.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          description: Oldest first.
        statusEvents:
          type: array
          items:
            $ref: '#/components/schemas/StatusEvent'
          description: Oldest first.
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
          description: Oldest first.
      required:
      - address
      - assessments
      - chiefComplaint
      - createdAt
      - createdBy
      - createdByName
      - destinationFacilityId
      - dob
      - duplicateTagNumber
      - estimatedAge
      - firstName
      - id
      - incidentId
      - kind
      - lastName
      - location
      - notes
      - notifications
      - observations
      - ownerId
      - photos
      - revision
      - sex
      - status
      - statusEvents
      - tagNumber
      - triage
      - unitId
      - updatedAt
      - updatedByName
      - version
      - vitals
      - vitalsUpdatedAt
    RecordFeed:
      type: object
      properties:
        incident:
          $ref: '#/components/schemas/Incident'
        records:
          type: array
          items:
            $ref: '#/components/schemas/Record'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that were deleted or are no longer visible to the user.
        cursor:
          type: string
          description: The `since` value of the next request.
        hasMore:
          type: boolean
        restoredAt:
          type: string
          format: date-time
          description: When the server was last restored from a backup. Only on a
            feed's first page.
      required:
      - cursor
      - hasMore
      - incident
      - records
      - removedIds
    RecordRequest:
      type: object
      description: An omitted field keeps its value. Read-only and unknown keys are
        ignored.
      properties:
        incidentId:
          type: string
          format: uuid
        version:
          type: integer
          minimum: 0
          description: The version that was edited; 0 for a new record.
        kind:
          enum:
          - person
          - patient
          - pet
          - property
          type: string
          x-spec-enum-id: 542bf3faf6698eb1
        tagNumber:
          type: string
          nullable: true
          maxLength: 64
        duplicateTagNumber:
          type: string
          nullable: true
          maxLength: 64
        firstName:
          type: string
          nullable: true
          maxLength: 200
        lastName:
          type: string
          nullable: true
          maxLength: 200
        dob:
          type: string
          format: date
          nullable: true
        estimatedAge:
          type: integer
          maximum: 120
          minimum: 0
          nullable: true
          description: In years. Applies while `dob` is null.
        sex:
          enum:
          - m
          - f
          - x
          - unknown
          type: string
          x-spec-enum-id: 6679ec54de4c9b54
        address:
          type: string
          nullable: true
          maxLength: 500
        chiefComplaint:
          type: string
          maxLength: 200
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
        vitals:
          allOf:
          - $ref: '#/components/schemas/VitalsRequest'
          nullable: true
        notes:
          type: string
          maxLength: 10000
        ownerId:
          type: string
          format: uuid
          nullable: true
          description: The record of a pet's or an item's owner. It need not exist
            yet.
        location:
          allOf:
          - $ref: '#/components/schemas/LocationRequest'
          nullable: true
          description: Stored on creation only.
        updatedAt:
          type: string
          format: date-time
          description: 'The device''s time of the edit. Default and upper bound: now.'
      required:
      - incidentId
      - version
    RecordWithIdRequest:
      type: object
      description: An omitted field keeps its value. Read-only and unknown keys are
        ignored.
      properties:
        incidentId:
          type: string
          format: uuid
        version:
          type: integer
          minimum: 0
          description: The version that was edited; 0 for a new record.
        kind:
          enum:
          - person
          - patient
          - pet
          - property
          type: string
          x-spec-enum-id: 542bf3faf6698eb1
        tagNumber:
          type: string
          nullable: true
          maxLength: 64
        duplicateTagNumber:
          type: string
          nullable: true
          maxLength: 64
        firstName:
          type: string
          nullable: true
          maxLength: 200
        lastName:
          type: string
          nullable: true
          maxLength: 200
        dob:
          type: string
          format: date
          nullable: true
        estimatedAge:
          type: integer
          maximum: 120
          minimum: 0
          nullable: true
          description: In years. Applies while `dob` is null.
        sex:
          enum:
          - m
          - f
          - x
          - unknown
          type: string
          x-spec-enum-id: 6679ec54de4c9b54
        address:
          type: string
          nullable: true
          maxLength: 500
        chiefComplaint:
          type: string
          maxLength: 200
        triage:
          enum:
          - immediate
          - delayed
          - minor
          - expectant
          - deceased
          - none
          type: string
          x-spec-enum-id: d756fff03a9e5ede
        vitals:
          allOf:
          - $ref: '#/components/schemas/VitalsRequest'
          nullable: true
        notes:
          type: string
          maxLength: 10000
        ownerId:
          type: string
          format: uuid
          nullable: true
          description: The record of a pet's or an item's owner. It need not exist
            yet.
        location:
          allOf:
          - $ref: '#/components/schemas/LocationRequest'
          nullable: true
          description: Stored on creation only.
        updatedAt:
          type: string
          format: date-time
          description: 'The device''s time of the edit. Default and upper bound: now.'
        id:
          type: string
          format: uuid
      required:
      - id
      - incidentId
      - version
    RefreshTokenGrantRequest:
      type: object
      properties:
        grant_type:
          type: string
          minLength: 1
          pattern: ^refresh_token$
        client_id:
          type: string
          minLength: 1
          pattern: ^tagtrail$
        refresh_token:
          type: string
          minLength: 1
      required:
      - grant_type
      - refresh_token
    RevocationRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          description: The refresh token.
    StatusCounts:
      type: object
      properties:
        registered:
          type: integer
        awaiting_transport:
          type: integer
        in_transport:
          type: integer
        arrived:
          type: integer
        received:
          type: integer
        discharged:
          type: integer
      required:
      - arrived
      - awaiting_transport
      - discharged
      - in_transport
      - received
      - registered
    StatusEvent:
      type: object
      properties:
        from:
          enum:
          - registered
          - awaiting_transport
          - in_transport
          - arrived
          - received
          - discharged
          type: string
          x-spec-enum-id: 128fd04a55df9917
        to:
          enum:
          - registered
          - awaiting_transport
          - in_transport
          - arrived
          - received
          - discharged
          type: string
          x-spec-enum-id: 128fd04a55df9917
        id:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        by:
          type: string
          format: uuid
        byName:
          type: string
        unitId:
          type: string
          format: uuid
          nullable: true
        facilityId:
          type: string
          format: uuid
          nullable: true
        disposition:
          type: string
          nullable: true
        voidedAt:
          type: string
          format: date-time
          nullable: true
          description: A voided event no longer counts.
        voidedByName:
          type: string
          nullable: true
        voidReason:
          type: string
          nullable: true
      required:
      - at
      - by
      - byName
      - disposition
      - facilityId
      - from
      - id
      - recordId
      - to
      - unitId
      - voidReason
      - voidedAt
      - voidedByName
    StatusEventRequest:
      type: object
      properties:
        from:
          enum:
          - registered
          - awaiting_transport
          - in_transport
          - arrived
          - received
          - discharged
          type: string
          x-spec-enum-id: 128fd04a55df9917
        to:
          enum:
          - registered
          - awaiting_transport
          - in_transport
          - arrived
          - received
          - discharged
          type: string
          x-spec-enum-id: 128fd04a55df9917
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
          description: 'The device''s time. Default and upper bound: now.'
        facilityId:
          type: string
          format: uuid
          nullable: true
          description: 'Becomes the destination for `awaiting_transport` and `arrived`.
            Default: the destination.'
        unitId:
          type: string
          format: uuid
          nullable: true
          description: Null or omitted keeps the record's unit.
        disposition:
          type: string
          nullable: true
          description: A code or free text. Required for `discharged`.
          maxLength: 200
      required:
      - from
      - id
      - to
    Tokens:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        token_type:
          type: string
          pattern: ^Bearer$
        expires_in:
          type: integer
          description: Lifetime of `access_token` in seconds.
      required:
      - access_token
      - expires_in
      - refresh_token
      - token_type
    TriageCounts:
      type: object
      properties:
        immediate:
          type: integer
        delayed:
          type: integer
        minor:
          type: integer
        expectant:
          type: integer
        deceased:
          type: integer
        none:
          type: integer
      required:
      - deceased
      - delayed
      - expectant
      - immediate
      - minor
      - none
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        organisationId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
      - organisationId
    Vitals:
      type: object
      description: A vital that was not measured is null.
      properties:
        hr:
          type: integer
          maximum: 300
          minimum: 0
          nullable: true
        rr:
          type: integer
          maximum: 80
          minimum: 0
          nullable: true
        sbp:
          type: integer
          maximum: 300
          minimum: 0
          nullable: true
        dbp:
          type: integer
          maximum: 200
          minimum: 0
          nullable: true
        spo2:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        gcs:
          type: integer
          maximum: 15
          minimum: 3
          nullable: true
      required:
      - dbp
      - gcs
      - hr
      - rr
      - sbp
      - spo2
    VitalsRequest:
      type: object
      properties:
        hr:
          type: integer
          maximum: 300
          minimum: 0
          nullable: true
        rr:
          type: integer
          maximum: 80
          minimum: 0
          nullable: true
        sbp:
          type: integer
          maximum: 300
          minimum: 0
          nullable: true
        dbp:
          type: integer
          maximum: 200
          minimum: 0
          nullable: true
        spo2:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        gcs:
          type: integer
          maximum: 15
          minimum: 3
          nullable: true
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
