openapi: 3.0.3
info:
  title: Tidystar API
  version: 1.0.0
  description: |
    The contract between the Tidystar app and its server. Each input limit is declared once, here.
    Text is trimmed before it is validated, and lengths count Unicode code points.
    Fields named `date` and `time` are local to the family's time zone; instants are RFC 3339.
    An operation that accepts `sessionToken` also accepts a parent token.

paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create a parent account and a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: Start a session with e-mail and password
      description: >-
        In a family that has 30 devices, it ends the account's least recently seen session, or the family's if the account has none.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogInRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: End this session
      security: [sessionToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /auth/password-check:
    post:
      operationId: checkPassword
      tags: [auth]
      summary: Exchange a password for a parent token
      description: >-
        Checks the password of the parent `memberId`, or of the session's own account without one. Re-enables PIN entry on this device.
      security: [sessionToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordCheckRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ParentToken' } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/pin-check:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: checkPin
      tags: [auth]
      summary: Exchange a parent's PIN for a parent token
      security: [sessionToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PinRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ParentToken' } } }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getMe
      tags: [auth]
      summary: Read the family and renew the session token
      security: [sessionToken: []]
      parameters:
        - name: Accept-Language
          in: header
          description: On a device that signed in to an account, it sets the language of that account's e-mails and pushes.
          schema: { type: string }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: E-mail a reset code
      description: >-
        The answer is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Problem' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [account]
      summary: Set a new password with a reset code
      description: >-
        Ends the account's other sessions. A wrong, used or expired code is `validation_failed` on `code`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Problem' }

  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Read the parent's account
      security: [parentToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Problem' }

  /account/notifications:
    put:
      operationId: updateNotificationSettings
      tags: [account]
      summary: Choose which e-mails the parent gets
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Problem' }

  /account/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change the password and end the account's other sessions
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /account/pin:
    put:
      operationId: changePin
      tags: [account]
      summary: Set the parent's PIN and clear its lockout
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PinRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /account/delete:
    post:
      operationId: deleteAccount
      tags: [deletion]
      summary: Delete the account, and the family if no other parent remains
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /families:
    post:
      operationId: createFamily
      tags: [family]
      summary: Create a family with its first parent and child
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FamilyCreation' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/FamilyWithMembers' } } }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    put:
      operationId: updateFamily
      tags: [family]
      summary: Change the name or the time zone
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FamilyUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Family' } } }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}/invite-code:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: regenerateInviteCode
      tags: [family]
      summary: Replace the invite code
      security: [parentToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Family' } } }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}/delete:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: deleteFamily
      tags: [deletion]
      summary: Delete the family (owner only)
      description: >-
        Ends the sessions that joined by code. The parents' accounts and their own sessions remain, without a family.
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /members:
    post:
      operationId: createChild
      tags: [family]
      summary: Add a child
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    put:
      operationId: updateMember
      tags: [family]
      summary: Edit a child or the caller's own profile
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMember
      tags: [deletion]
      summary: Delete a child, or remove a parent (owner only)
      security: [parentToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /families/join:
    post:
      operationId: joinFamily
      tags: [membership]
      summary: Join with an invite code
      description: >-
        Without `parent` it needs no token and creates a child device. With `parent` it needs the parent token and answers 202 until a parent approves.
      security: [{}, parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JoinedFamily' } } }
        '202':
          description: Awaiting approval
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnJoinRequest' } } }
        default: { $ref: '#/components/responses/Problem' }

  /join-requests:
    get:
      operationId: listJoinRequests
      tags: [membership]
      summary: List the parents who wait for approval
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JoinRequestList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /join-requests/{id}/approve:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: approveJoinRequest
      tags: [membership]
      summary: Admit a second parent
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Problem' }

  /join-requests/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    delete:
      operationId: deleteJoinRequest
      tags: [membership]
      summary: Decline a request, or withdraw the caller's own
      security: [parentToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /devices:
    get:
      operationId: listDevices
      tags: [device]
      summary: List the family's devices
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /devices/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    put:
      operationId: updateDevice
      tags: [device]
      summary: Rename a device or limit it to some children
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Device' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeDevice
      tags: [device]
      summary: End a device's session and remove its push tokens
      security: [parentToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /me/children:
    put:
      operationId: chooseDeviceChildren
      tags: [device]
      summary: Answer "Who uses this device?", once after joining
      security: [sessionToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceChildren' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Device' } } }
        default: { $ref: '#/components/responses/Problem' }

  /device-tokens:
    put:
      operationId: registerDeviceToken
      tags: [device]
      summary: Register a push token
      description: >-
        A parent's `memberId` needs that parent's token.
      security: [sessionToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceTokenInput' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /tasks:
    get:
      operationId: listTasks
      tags: [task]
      summary: List the active tasks, oldest first
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTask
      tags: [task]
      summary: Create a task and its instances
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Problem' }

  /tasks/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    put:
      operationId: updateTask
      tags: [task]
      summary: Edit a task and its future open instances
      description: Answers `limit_reached` while the family has 500 other unfinished tasks.
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTask
      tags: [task]
      summary: Deactivate a task and remove its open instances
      security: [parentToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}/today:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: getToday
      tags: [today]
      summary: Read the open day of each child that the caller may see
      security: [sessionToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Today' } } }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}/days:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: listDays
      tags: [today]
      summary: List when today and the next 14 days end
      description: >-
        Lets a phone change the date offline without converting time zones.
      security: [sessionToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DayList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances:
    get:
      operationId: listInstances
      tags: [today]
      summary: List instances, oldest first
      security: [sessionToken: []]
      parameters:
        - { name: childId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/InstanceState' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/InstanceList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/photo:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: uploadPhoto
      tags: [review]
      summary: Attach the proof photo
      description: >-
        JPEG, PNG or WebP, up to 10 MB and 13 megapixels. Replaces an earlier upload that was not submitted or was rejected.
      security: [sessionToken: []]
      parameters:
        - { name: source, in: query, schema: { $ref: '#/components/schemas/PhotoSource' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedPhoto' } } }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: getPhoto
      tags: [review]
      summary: Read a photo, as a parent or as the session that uploaded it
      security: [sessionToken: []]
      responses:
        '200':
          description: The photo
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/submit:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: submitInstance
      tags: [review]
      summary: Report an instance as done
      security: [sessionToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Instance' } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/review:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: reviewInstance
      tags: [review]
      summary: Approve or reject a pending instance
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Instance' } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/withdraw:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: withdrawSubmission
      tags: [review]
      summary: Take back a pending submission, until the instance's date is over
      description: The instance is open again, and follows the edits or the deletion of its task since.
      security: [sessionToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Withdrawal' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/mark-done:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: markInstanceDone
      tags: [review]
      summary: Approve an instance without a submission, up to 7 days after its `lastSubmitDate`
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Instance' } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/undo-review:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: undoReview
      tags: [review]
      summary: Undo an approval or a rejection of today
      description: >-
        The instance is pending again, or open or missed if it has no submission. Undoing an approval posts a
        `reversal` of its stars and XP, and answers `insufficient_balance` if the child no longer has them.
        Undoing the decision `excuse` also revokes the excuse that it gave.
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewUndo' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /approvals:
    post:
      operationId: approveSubmissions
      tags: [review]
      summary: Approve several submissions in one transaction
      description: >-
        A submission that has been reviewed, withdrawn or replaced since `submittedAt` is skipped, and so is an
        `instanceId` that the family does not have.
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BatchApproval' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BatchApprovalResult' } } }
        default: { $ref: '#/components/responses/Problem' }

  /instances/{id}/excuse:
    parameters: [$ref: '#/components/parameters/PathId']
    put:
      operationId: excuseInstance
      tags: [dayoff]
      summary: Excuse an open, missed or rejected instance, up to 7 days back
      security: [parentToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Instance' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeExcuse
      tags: [dayoff]
      summary: Take back the excuse of an instance, up to 7 days back
      description: Refused from today on while a day off covers the instance.
      security: [parentToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Instance' } } }
        default: { $ref: '#/components/responses/Problem' }

  /days-off:
    get:
      operationId: listDaysOff
      tags: [dayoff]
      summary: List the days off that repeat or did not end more than 7 days ago, by start date
      security: [parentToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOffList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDayOff
      tags: [dayoff]
      summary: Excuse a range of dates
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DayOffInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOff' } } }
        default: { $ref: '#/components/responses/Problem' }

  /days-off/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    delete:
      operationId: deleteDayOff
      tags: [dayoff]
      summary: Delete a day off, so that its instances count again from today on
      security: [parentToken: []]
      parameters:
        - name: includePast
          in: query
          description: Also takes back the excuses of the last 7 days.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /rewards:
    get:
      operationId: listRewards
      tags: [reward]
      summary: List the active rewards, oldest first
      description: A device that is limited to some children gets only the rewards that are offered to one of them.
      security: [sessionToken: []]
      parameters:
        - name: childId
          in: query
          description: Only the rewards that are offered to this child.
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/RewardList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createReward
      tags: [reward]
      summary: Create a reward
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RewardInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Reward' } } }
        default: { $ref: '#/components/responses/Problem' }

  /rewards/{id}:
    parameters: [$ref: '#/components/parameters/PathId']
    put:
      operationId: updateReward
      tags: [reward]
      summary: Edit a reward
      security: [parentToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RewardInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Reward' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteReward
      tags: [reward]
      summary: Deactivate a reward and clear the goals on it
      security: [parentToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/goal:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: getGoal
      tags: [reward]
      summary: Read a child's goal
      security: [sessionToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Goal' } } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: setGoal
      tags: [reward]
      summary: Pin a reward as a child's goal
      security: [sessionToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoalInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Goal' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: clearGoal
      tags: [reward]
      summary: Unpin a child's goal
      security: [sessionToken: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /purchases:
    get:
      operationId: listPurchases
      tags: [reward]
      summary: List purchases, newest first
      security: [sessionToken: []]
      parameters:
        - { name: childId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/PurchaseState' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPurchase
      tags: [reward]
      summary: Buy a reward
      description: >-
        Needs a parent token when the child has `purchasePinRequired`.
      security: [sessionToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Problem' }

  /purchases/{id}/deliver:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: deliverPurchase
      tags: [reward]
      summary: Mark a purchase as handed over
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Problem' }

  /purchases/{id}/refund:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: refundPurchase
      tags: [reward]
      summary: Return the price paid and one unit of stock
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Problem' }

  /adjustments:
    post:
      operationId: createAdjustment
      tags: [adjustment]
      summary: Grant a bonus or apply a penalty
      security: [parentToken: []]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AdjustmentInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/AdjustmentResult' } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/transactions:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: listTransactions
      tags: [adjustment]
      summary: List a child's star history, newest first
      security: [sessionToken: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StarTransactionList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/achievements:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: listAchievements
      tags: [achievement]
      summary: List the nine medals with a child's progress
      security: [sessionToken: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AchievementList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/celebrations/seen:
    parameters: [$ref: '#/components/parameters/PathId']
    post:
      operationId: markCelebrationsSeen
      tags: [achievement]
      summary: Record that medals or a level were celebrated
      security: [sessionToken: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Celebrations' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /feed:
    get:
      operationId: listFeedEvents
      tags: [feed]
      summary: List the family feed, newest first
      description: >-
        Penalties appear only with a parent token. A device that is limited to some children still reads every child's events.
      security: [sessionToken: []]
      parameters:
        - { name: childId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedEventList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /stats:
    get:
      operationId: getStats
      tags: [stats]
      summary: Read a child's statistics for the window that ends today
      security: [sessionToken: []]
      parameters:
        - { name: childId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: days, in: query, schema: { type: integer, enum: [7, 30], default: 7 } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Stats' } } }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}/export/data:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: exportFamilyData
      tags: [export]
      summary: Download the family's data as JSON
      description: >-
        One consistent snapshot, without photos, e-mail addresses, hashes, tokens or the invite code.
        The two exports together are limited to 20 per family an hour.
      security: [parentToken: []]
      responses:
        '200':
          description: A JSON object with `formatVersion`, `exportedAt` and one array per kind of record
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

  /families/{id}/export/stars:
    parameters: [$ref: '#/components/parameters/PathId']
    get:
      operationId: exportStarHistory
      tags: [export]
      summary: Download the star history as CSV
      security: [parentToken: []]
      parameters:
        - name: delimiter
          in: query
          description: Excel expects `semicolon` where the decimal separator is a comma.
          schema: { type: string, enum: [comma, semicolon], default: comma }
      responses:
        '200':
          description: UTF-8 with a byte order mark, one row per transaction, by child and then oldest first
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

  /events:
    get:
      operationId: streamEvents
      tags: [realtime]
      summary: Open the WebSocket of live events
      description: >-
        The first message from the client is `{"token": "…"}`, with either token. Each message from the server is a `LiveEvent`.
      security: []
      responses:
        '101':
          description: Switched to the WebSocket protocol
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveEvent' } } }
        default: { $ref: '#/components/responses/Problem' }

  /healthz:
    get:
      operationId: checkLiveness
      tags: [health]
      summary: Answer while the process runs
      description: >-
        Also answers HEAD.
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Answer while PostgreSQL is reachable
      description: >-
        Also answers HEAD.
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, description: 'Identifies a device, with child rights, for 180 days.' }
    parentToken: { type: http, scheme: bearer, description: 'Identifies a parent on that device, for 12 hours.' }

  parameters:
    PathId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: For 8 days, the same key and request returns the first result and changes nothing.
      schema: { type: string, minLength: 1, maxLength: 128 }

  responses:
    Problem:
      description: An error (RFC 9457)
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    Id: { type: string, maxLength: 64, description: Opaque. }
    Date:
      {
        type: string,
        format: date,
        x-go-type: calendar.Date,
        x-go-type-import: { path: tidystar/backend/internal/calendar },
      }
    LocalTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Name: { type: string, minLength: 1, maxLength: 60 }
    ArtKey: { type: string, pattern: '^[A-Za-z0-9_-]{1,40}$', description: "A key into the app's art catalog." }
    Email: { type: string, maxLength: 254, pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$' }
    NewPassword:
      { type: string, format: password, minLength: 8, maxLength: 72, description: At most 72 bytes. Never trimmed. }
    Password: { type: string, format: password, minLength: 1, maxLength: 1000, description: Never trimmed. }
    Pin: { type: string, pattern: '^[0-9]{4}$' }
    Timezone: { type: string, minLength: 1, maxLength: 64, description: An IANA time zone name. }
    ErrorCode:
      type: string
      enum:
        [
          validation_failed,
          photo_required,
          unsupported_image,
          invalid_credentials,
          session_expired,
          parent_required,
          owner_required,
          wrong_pin,
          wrong_password,
          pin_disabled,
          not_found,
          invalid_invite_code,
          email_taken,
          invalid_state,
          already_claimed,
          insufficient_balance,
          out_of_stock,
          price_changed,
          idempotency_conflict,
          limit_reached,
          payload_too_large,
          pin_locked,
          rate_limited,
          internal_error,
          service_unavailable,
        ]
    FieldErrorCode:
      type: string
      enum: [required, too_short, too_long, too_small, too_large, invalid]

    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'A dotted path into the request, such as `parent.pin`.' }
        code: { $ref: '#/components/schemas/FieldErrorCode' }

    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: 'Technical. The app shows its own text for each code.' }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retryAfterSeconds: { type: integer }

    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        deviceName: { $ref: '#/components/schemas/Name' }

    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        deviceName: { $ref: '#/components/schemas/Name' }

    Tokens:
      type: object
      required: [sessionToken, parentToken]
      properties:
        sessionToken: { type: string }
        parentToken: { type: string }

    ParentToken:
      type: object
      required: [parentToken]
      properties:
        parentToken: { type: string }

    PinRequest:
      type: object
      required: [pin]
      properties:
        pin: { $ref: '#/components/schemas/Pin' }

    PasswordCheckRequest:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
        memberId: { $ref: '#/components/schemas/Id' }

    PasswordConfirmation:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }

    PasswordChangeRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          { type: string, minLength: 1, maxLength: 20, description: 'Eight digits. Spaces and hyphens are ignored.' }
        password: { $ref: '#/components/schemas/NewPassword' }
        deviceName: { $ref: '#/components/schemas/Name' }

    Account:
      type: object
      required: [email, reviewEmails]
      properties:
        email: { type: string }
        reviewEmails: { type: boolean }

    NotificationSettings:
      type: object
      required: [reviewEmails]
      properties:
        reviewEmails: { type: boolean, description: 'One e-mail a day at most, when reviews have waited two hours.' }

    Me:
      type: object
      required: [sessionToken, family, members, device]
      properties:
        sessionToken: { type: string }
        family: { allOf: [$ref: '#/components/schemas/Family'], nullable: true }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        device: { $ref: '#/components/schemas/Device' }
        memberId: { allOf: [$ref: '#/components/schemas/Id'], description: 'The parent whose token made the request.' }
        joinRequest: { $ref: '#/components/schemas/OwnJoinRequest' }

    Family:
      type: object
      required: [id, name, timezone, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        timezone: { type: string }
        createdAt: { type: string, format: date-time }
        inviteCode: { type: string, description: 'Only with a parent token.' }
        inviteCodeExpiresAt: { type: string, format: date-time }
    Role:
      type: string
      enum: [parent, child]

    Member:
      type: object
      required:
        [
          id,
          familyId,
          role,
          displayName,
          avatar,
          isOwner,
          purchasePinRequired,
          pictureMode,
          starBalance,
          xp,
          level,
          currentStreak,
          longestStreak,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        familyId: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        avatar: { type: string }
        birthYear: { type: integer }
        isOwner: { type: boolean }
        purchasePinRequired: { type: boolean }
        pictureMode: { type: boolean, description: 'The app shows picture tiles and reads tasks aloud.' }
        starBalance: { type: integer }
        xp: { type: integer }
        level: { type: integer }
        currentStreak: { type: integer }
        longestStreak: { type: integer }

    MemberInput:
      type: object
      required: [displayName, avatar]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        avatar: { $ref: '#/components/schemas/ArtKey' }
        birthYear: { type: integer, minimum: 1990, maximum: 2100, description: 'Not after the current year.' }
        purchasePinRequired: { type: boolean, description: 'An edit that omits it keeps the stored value.' }
        pictureMode: { type: boolean, description: 'An edit that omits it keeps the stored value.' }

    ParentInput:
      type: object
      required: [displayName, avatar, pin]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        avatar: { $ref: '#/components/schemas/ArtKey' }
        pin: { $ref: '#/components/schemas/Pin' }

    FamilyCreation:
      type: object
      required: [name, timezone, parent, child]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        parent: { $ref: '#/components/schemas/ParentInput' }
        child: { $ref: '#/components/schemas/MemberInput' }

    FamilyUpdate:
      type: object
      required: [name, timezone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }

    FamilyWithMembers:
      type: object
      required: [family, members]
      properties:
        family: { $ref: '#/components/schemas/Family' }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }

    JoinInput:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 20, description: 'Case, spaces and hyphens are ignored.' }
        parent: { $ref: '#/components/schemas/ParentInput' }
        deviceName: { $ref: '#/components/schemas/Name' }

    JoinedFamily:
      type: object
      required: [sessionToken, family, members]
      properties:
        sessionToken: { type: string }
        family: { $ref: '#/components/schemas/Family' }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }

    OwnJoinRequest:
      type: object
      required: [id, familyName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        familyName: { type: string }

    JoinRequest:
      type: object
      required: [id, displayName, avatar, email, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatar: { type: string }
        email: { type: string }
        createdAt: { type: string, format: date-time }

    JoinRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JoinRequest' } }
        nextCursor: { type: string, nullable: true }
    AllowedChildIds:
      {
        type: array,
        nullable: true,
        maxItems: 30,
        uniqueItems: true,
        items: { $ref: '#/components/schemas/Id' },
        description: Null allows every child.,
      }

    Device:
      type: object
      required: [id, name, allowedChildIds, joinedByCode, needsChildChoice, isCurrent, createdAt, lastSeenAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, description: 'Empty when the device sent none.' }
        allowedChildIds: { $ref: '#/components/schemas/AllowedChildIds' }
        joinedByCode: { type: boolean }
        needsChildChoice: { type: boolean }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }

    DeviceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
        nextCursor: { type: string, nullable: true }

    DeviceUpdate:
      type: object
      required: [allowedChildIds]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        allowedChildIds: { $ref: '#/components/schemas/AllowedChildIds' }

    DeviceChildren:
      type: object
      required: [allowedChildIds]
      properties:
        allowedChildIds: { $ref: '#/components/schemas/AllowedChildIds' }
    DevicePlatform:
      type: string
      enum: [ios, android]

    DeviceTokenInput:
      type: object
      required: [memberId, token, platform]
      properties:
        memberId: { $ref: '#/components/schemas/Id' }
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    Repeat:
      type: string
      enum: [none, daily, weekdays, weekly, monthly]
    AssignmentMode:
      type: string
      enum: [everyone, take_turns, first_to_finish]

    Steps:
      type: array
      maxItems: 10
      items: { $ref: '#/components/schemas/Name' }
      description: A checklist. An edit that omits it keeps it, and a response omits an empty one.

    TaskInput:
      type: object
      required: [title, stars, assigneeIds, photoRequired, dueTime, repeat]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        description: { type: string, maxLength: 300 }
        icon: { $ref: '#/components/schemas/ArtKey' }
        stars: { type: integer, minimum: 1, maximum: 100 }
        steps: { $ref: '#/components/schemas/Steps' }
        autoApprove:
          {
            type: boolean,
            description: 'Approves a first submission that is not late. An edit that omits it keeps it.',
          }
        assigneeIds:
          { type: array, minItems: 1, maxItems: 30, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
        photoRequired: { type: boolean }
        dueTime: { $ref: '#/components/schemas/LocalTime' }
        repeat: { $ref: '#/components/schemas/Repeat' }
        repeatDays:
          {
            type: array,
            maxItems: 7,
            uniqueItems: true,
            items: { type: integer, minimum: 1, maximum: 7 },
            description: 'ISO weekdays. At least one for `weekly`.',
          }
        startDate: { $ref: '#/components/schemas/Date' }
        deadlineDate: { $ref: '#/components/schemas/Date' }
        reminderMinutes: { type: integer, minimum: 0, maximum: 1440 }
        intervalWeeks:
          type: integer
          minimum: 1
          maximum: 4
          description: For `weekly`, counted from the week of the first occurrence. Omitted, it is kept, or 1.
        monthDay:
          type: integer
          minimum: 1
          maximum: 31
          description: For `monthly`; a shorter month takes its last day. Omitted, it is kept, or the day of `startDate`.
        assignmentMode:
          allOf: [$ref: '#/components/schemas/AssignmentMode']
          description: >-
            Omitted, it is kept, or `everyone`, which a task with one child always has.
            `take_turns` needs a repeating task, and starts with the first of `assigneeIds`.

    Task:
      type: object
      required:
        [
          id,
          familyId,
          title,
          description,
          icon,
          stars,
          autoApprove,
          assigneeIds,
          photoRequired,
          dueTime,
          repeat,
          repeatDays,
          startDate,
          active,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        familyId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        description: { type: string }
        icon: { type: string }
        stars: { type: integer }
        steps: { $ref: '#/components/schemas/Steps' }
        autoApprove: { type: boolean }
        assigneeIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        photoRequired: { type: boolean }
        dueTime: { $ref: '#/components/schemas/LocalTime' }
        repeat: { $ref: '#/components/schemas/Repeat' }
        repeatDays: { type: array, items: { type: integer } }
        startDate: { $ref: '#/components/schemas/Date' }
        deadlineDate: { $ref: '#/components/schemas/Date' }
        reminderMinutes: { type: integer }
        intervalWeeks: { type: integer, description: 'Present for `weekly`.' }
        monthDay: { type: integer, description: 'Present for `monthly`.' }
        assignmentMode: { $ref: '#/components/schemas/AssignmentMode' }
        active: { type: boolean }
        createdBy: { $ref: '#/components/schemas/Id' }

    TaskList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: string, nullable: true }
    InstanceState:
      type: string
      enum: [open, pending, approved, rejected, missed]
    PhotoSource:
      type: string
      enum: [camera, gallery]

    Instance:
      type: object
      required:
        [
          id,
          taskId,
          childId,
          date,
          dueAt,
          dueTime,
          state,
          title,
          description,
          icon,
          stars,
          photoRequired,
          firstSubmitDate,
          lastSubmitDate,
          sentLate,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        taskId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/Date' }
        dueAt: { type: string, format: date-time }
        dueTime: { $ref: '#/components/schemas/LocalTime' }
        state: { $ref: '#/components/schemas/InstanceState' }
        title: { type: string }
        description: { type: string }
        icon: { type: string }
        stars: { type: integer }
        steps: { $ref: '#/components/schemas/Steps' }
        photoRequired: { type: boolean }
        firstSubmitDate:
          {
            allOf: [$ref: '#/components/schemas/Date'],
            description: "The task's start date for a one-off task, otherwise `date`.",
          }
        lastSubmitDate:
          {
            allOf: [$ref: '#/components/schemas/Date'],
            description: 'The later of `date` and the date of a rejection.',
          }
        reminderAt: { type: string, format: date-time }
        reminderTime: { $ref: '#/components/schemas/LocalTime' }
        photoUrl: { type: string, description: 'A path on this API, present when the caller may read the photo.' }
        photoSource: { $ref: '#/components/schemas/PhotoSource' }
        submittedAt: { type: string, format: date-time }
        sentLate: { type: boolean }
        reviewedAt: { type: string, format: date-time }
        reviewDate: { $ref: '#/components/schemas/Date' }
        reviewedBy: { $ref: '#/components/schemas/Id' }
        reviewNote: { type: string }
        assignmentMode: { $ref: '#/components/schemas/AssignmentMode' }
        excuse: { $ref: '#/components/schemas/Excuse' }
        claimedBy:
          allOf: [$ref: '#/components/schemas/Id']
          description: With `first_to_finish`, the sibling whose instance is pending or approved.

    Excuse:
      type: string
      description: >-
        Why an instance need not be done: `single` if a parent excused it alone, otherwise the reason of a day off.
        An excused instance keeps its `state`, can still be submitted, and counts only once it is approved.
      enum: [single, sick, vacation, other_home]
    DayOffReason:
      type: string
      enum: [sick, vacation, other_home]

    DayOffInput:
      type: object
      required: [reason, startDate, endDate]
      properties:
        childId: { allOf: [$ref: '#/components/schemas/Id'], description: Omitted for all children. }
        reason: { $ref: '#/components/schemas/DayOffReason' }
        startDate: { allOf: [$ref: '#/components/schemas/Date'], description: At most 7 days back. }
        endDate: { allOf: [$ref: '#/components/schemas/Date'], description: Inclusive. }
        intervalWeeks:
          { type: integer, minimum: 1, maximum: 2, description: 'Repeats the range, which must be shorter than this.' }

    DayOff:
      type: object
      required: [id, reason, startDate, endDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/DayOffReason' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        intervalWeeks: { type: integer }

    DayOffList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DayOff' } }
        nextCursor: { type: string, nullable: true }

    InstanceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Instance' } }
        nextCursor: { type: string, nullable: true }

    UploadedPhoto:
      type: object
      required: [photoUrl]
      properties:
        photoUrl: { type: string }

    Submission:
      type: object
      properties:
        completedAt:
          {
            type: string,
            format: date-time,
            description: 'When the child finished, for a submission that was queued offline.',
          }
    ReviewDecision:
      type: string
      description: '`excuse` rejects the submission and excuses the instance.'
      enum: [approve, reject, excuse]

    Review:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/ReviewDecision' }
        note: { type: string, maxLength: 200 }
        expectedSubmittedAt:
          {
            type: string,
            format: date-time,
            description: 'Refuses the review with `invalid_state` if the child has resubmitted since.',
          }

    Withdrawal:
      type: object
      properties:
        expectedSubmittedAt:
          { type: string, format: date-time, description: 'Refuses with `invalid_state` if the submission is another.' }

    ReviewUndo:
      type: object
      properties:
        expectedReviewedAt:
          { type: string, format: date-time, description: 'Refuses with `invalid_state` if the review is another.' }

    SubmissionReference:
      type: object
      required: [instanceId, submittedAt]
      properties:
        instanceId: { $ref: '#/components/schemas/Id' }
        submittedAt: { type: string, format: date-time }

    BatchApproval:
      type: object
      required: [submissions]
      properties:
        submissions:
          { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/SubmissionReference' } }

    BatchApprovalResult:
      type: object
      required: [approvedIds]
      properties:
        approvedIds: { type: array, items: { $ref: '#/components/schemas/Id' } }

    Celebrations:
      type: object
      required: [achievementIds]
      properties:
        achievementIds: { type: array, maxItems: 9, items: { $ref: '#/components/schemas/AchievementId' } }
        level: { type: integer, minimum: 1, maximum: 1000000 }

    ChildToday:
      type: object
      required:
        [
          id,
          displayName,
          avatar,
          starBalance,
          xp,
          level,
          currentStreak,
          longestStreak,
          doneCount,
          totalCount,
          pendingCount,
          hasTasks,
          instances,
          resubmittable,
          comingUp,
          celebrations,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatar: { type: string }
        starBalance: { type: integer }
        xp: { type: integer }
        level: { type: integer }
        currentStreak: { type: integer }
        longestStreak: { type: integer }
        doneCount: { type: integer }
        totalCount: { type: integer, description: 'Leaves out excused and first-to-finish instances until submitted.' }
        pendingCount: { type: integer, description: 'Pending instances of any date.' }
        hasTasks: { type: boolean, description: 'Whether any active task is assigned to the child.' }
        instances:
          {
            type: array,
            items: { $ref: '#/components/schemas/Instance' },
            description: 'Those of `date`, by due time.',
          }
        resubmittable:
          {
            type: array,
            items: { $ref: '#/components/schemas/Instance' },
            description: 'Rejected instances of earlier dates that can still be resubmitted.',
          }
        comingUp:
          {
            type: array,
            items: { $ref: '#/components/schemas/Instance' },
            description: 'One-off instances of later dates whose start date has come.',
          }
        celebrations:
          {
            allOf: [$ref: '#/components/schemas/Celebrations'],
            description: 'The medals and the level that the child has not seen yet.',
          }

    Today:
      type: object
      required: [date, time, now, dayEndsAt, children]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        time: { $ref: '#/components/schemas/LocalTime' }
        now: { type: string, format: date-time }
        dayEndsAt: { type: string, format: date-time }
        children: { type: array, items: { $ref: '#/components/schemas/ChildToday' } }

    Day:
      type: object
      required: [date, endsAt]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        endsAt: { type: string, format: date-time }

    DayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Day' } }
        nextCursor: { type: string, nullable: true }

    RewardInput:
      type: object
      required: [title, cost, handover]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        icon: { $ref: '#/components/schemas/ArtKey' }
        cost: { type: integer, minimum: 1, maximum: 10000 }
        stock:
          { type: integer, nullable: true, minimum: 0, maximum: 10000, description: 'Omitted or null for no limit.' }
        keepStock:
          {
            type: boolean,
            description: 'An edit with true ignores `stock`, so that it cannot undo a purchase made meanwhile.',
          }
        handover: { type: boolean }
        childIds:
          type: array
          maxItems: 30
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
          description: >-
            The children to whom the reward is offered; empty for every child. An edit that omits it keeps the stored value.

    Reward:
      type: object
      required: [id, familyId, title, icon, cost, stock, handover, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        familyId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        icon: { type: string }
        cost: { type: integer }
        stock: { type: integer, nullable: true }
        handover: { type: boolean }
        active: { type: boolean }
        childIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          description: Absent when the reward is offered to every child.

    RewardList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reward' } }
        nextCursor: { type: string, nullable: true }

    GoalInput:
      type: object
      required: [rewardId]
      properties:
        rewardId: { $ref: '#/components/schemas/Id' }

    Goal:
      type: object
      required: [rewardId, progressPercent]
      properties:
        rewardId: { type: string, nullable: true }
        progressPercent: { type: integer }
    PurchaseState:
      type: string
      enum: [bought, delivered, refunded]

    PurchaseInput:
      type: object
      required: [rewardId, childId, expectedCost]
      properties:
        rewardId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        expectedCost: { type: integer, minimum: 1, maximum: 10000 }

    Purchase:
      type: object
      required: [id, rewardId, childId, title, icon, cost, state, createdAt, date, time]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rewardId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        icon: { type: string }
        cost: { type: integer }
        state: { $ref: '#/components/schemas/PurchaseState' }
        createdAt: { type: string, format: date-time }
        date: { $ref: '#/components/schemas/Date' }
        time: { $ref: '#/components/schemas/LocalTime' }
        refundedByName: { type: string }

    PurchaseList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Purchase' } }
        nextCursor: { type: string, nullable: true }
    AdjustmentKind:
      type: string
      enum: [bonus, penalty]

    AdjustmentInput:
      type: object
      required: [childId, kind, amount, reason]
      properties:
        childId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AdjustmentKind' }
        amount: { type: integer, minimum: 1, maximum: 500 }
        reason: { type: string, minLength: 1, maxLength: 200 }

    AdjustmentResult:
      type: object
      required: [appliedAmount, capped, starBalance]
      properties:
        appliedAmount: { type: integer, description: 'Not signed.' }
        capped: { type: boolean }
        starBalance: { type: integer }
    TransactionKind:
      type: string
      enum: [task, bonus, penalty, purchase, refund, reversal]

    StarTransaction:
      type: object
      required: [id, childId, amount, balanceAfter, kind, createdAt, date, time]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        amount: { type: integer, description: 'Signed.' }
        balanceAfter: { type: integer }
        kind: { $ref: '#/components/schemas/TransactionKind' }
        refId: { $ref: '#/components/schemas/Id' }
        title: { type: string, description: 'Of the task or the reward.' }
        icon: { type: string }
        reason: { type: string }
        parentName: { type: string, description: 'Who made an adjustment, a refund or a reversal.' }
        createdAt: { type: string, format: date-time }
        date: { $ref: '#/components/schemas/Date' }
        time: { $ref: '#/components/schemas/LocalTime' }

    StarTransactionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StarTransaction' } }
        nextCursor: { type: string, nullable: true }
    AchievementId:
      type: string
      enum: [tasks_1, tasks_10, tasks_50, tasks_100, streak_3, streak_7, streak_30, level_5, level_10]
    AchievementKind:
      type: string
      enum: [medal, milestone, streak, level]

    Achievement:
      type: object
      required: [id, kind, threshold, progress, earnedAt]
      properties:
        id: { $ref: '#/components/schemas/AchievementId' }
        kind: { $ref: '#/components/schemas/AchievementKind' }
        threshold: { type: integer }
        progress: { type: integer, description: 'At most `threshold`.' }
        earnedAt: { type: string, format: date-time, nullable: true }

    AchievementList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Achievement' } }
        nextCursor: { type: string, nullable: true }
    FeedEventType:
      type: string
      enum: [completion, achievement, purchase, adjustment]

    FeedEvent:
      type: object
      required: [id, familyId, childId, type, text, childName, createdAt, date, time]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        familyId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/FeedEventType' }
        text: { type: string, description: 'In English. The app words the event from the other fields.' }
        childName: { type: string }
        title: { type: string, description: 'Of the task or the reward.' }
        icon: { type: string }
        amount: { type: integer, description: 'The signed change of the balance.' }
        achievementId: { $ref: '#/components/schemas/AchievementId' }
        reason: { type: string }
        parentName: { type: string, description: 'Who made an adjustment.' }
        purchaseState: { $ref: '#/components/schemas/PurchaseState' }
        createdAt: { type: string, format: date-time }
        date: { $ref: '#/components/schemas/Date' }
        time: { $ref: '#/components/schemas/LocalTime' }

    FeedEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedEvent' } }
        nextCursor: { type: string, nullable: true }

    DailyStats:
      type: object
      required: [date, approvedCount, totalCount, completionRate, starsEarned, starsSpent]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        approvedCount: { type: integer }
        totalCount: { type: integer }
        completionRate: { type: integer, nullable: true, description: '0 to 100, or null with nothing decided.' }
        starsEarned: { type: integer }
        starsSpent: { type: integer }
    InsightKind:
      type: string
      enum: [rate_up, rate_down, none_missed, most_missed, best_weekday, not_enough_data]

    Insight:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/InsightKind' }
        percentagePoints: { type: integer }
        taskTitle: { type: string }
        weekday: { type: integer, description: 'ISO weekday.' }

    Stats:
      type: object
      required:
        [
          completionRate,
          previousCompletionRate,
          starsEarned,
          starsSpent,
          starsPenalized,
          currentStreak,
          daily,
          insights,
        ]
      properties:
        completionRate: { type: integer, nullable: true }
        previousCompletionRate: { type: integer, nullable: true }
        starsEarned: { type: integer }
        starsSpent: { type: integer }
        starsPenalized: { type: integer }
        currentStreak: { type: integer }
        daily: { type: array, items: { $ref: '#/components/schemas/DailyStats' }, description: 'Oldest first.' }
        insights: { type: array, items: { $ref: '#/components/schemas/Insight' } }
    LiveEventType:
      type: string
      enum:
        [
          ready,
          session_ended,
          family,
          tasks,
          instances,
          stars,
          rewards,
          review_pending,
          purchase_to_deliver,
          device_joined,
          join_requested,
          pin_locked,
          child_deleted,
        ]

    LiveEvent:
      type: object
      required: [type]
      properties:
        type:
          {
            allOf: [$ref: '#/components/schemas/LiveEventType'],
            description: 'Names what to refetch. `review_pending` and the types after it reach parents only.',
          }
