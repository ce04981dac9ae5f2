package app_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
)

func (o operation) acceptsIdempotencyKey() bool {
	return o.declaration.Parameters.GetByInAndName(openapi3.ParameterInHeader, "Idempotency-Key") != nil
}

func TestWritesThatMustNotRepeatAcceptAnIdempotencyKey(t *testing.T) {
	t.Parallel()
	var actual []string
	for _, operation := range listOperations(t, apitest.NewServer(t)) {
		if operation.acceptsIdempotencyKey() {
			actual = append(actual, operation.id)
		}
	}

	assert.Subset(t, actual, []string{
		"submitInstance", "reviewInstance", "approveSubmissions", "markInstanceDone", "withdrawSubmission", "undoReview",
		"createPurchase", "refundPurchase", "createAdjustment",
		"createFamily", "createChild", "createTask", "createReward", "createDayOff", "joinFamily",
	})
}

func TestEveryOperationWithAnIdempotencyKeyReplaysItsFirstResponse(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		if !operation.acceptsIdempotencyKey() {
			return
		}
		client := family.Parent().WithKey("key")

		expected, actual := operation.send(client, request), operation.send(client, request)

		assert.Equal(t, expected.Status, actual.Status, operation.id)
		assert.Equal(t, string(expected.Body), string(actual.Body), operation.id)
	})
}
