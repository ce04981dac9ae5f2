package review_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
)

var photoTask = apitest.Object{"photoRequired": true}

func encodePNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

func uploadPhoto(family *apitest.Family, instanceID string) string {
	return apitest.Decode[openapi.UploadedPhoto](family.Child().UploadPhoto(instanceID)).PhotoURL
}

func TestReviewQueueShowsTheUploadAsJPEGWithItsSource(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(photoTask)
	family.Child().UploadFile("/instances/"+instance.ID+"/photo?source=gallery", "photo", encodePNG(t, 40, 30)).RequireSuccess()
	family.Submit(instance.ID)

	queue := family.ListInstances("state=pending")

	require.Len(t, queue, 1)
	assert.Equal(t, new(openapi.PhotoSourceGallery), queue[0].PhotoSource)
	assert.Equal(t, "image/jpeg", http.DetectContentType(family.Parent().Get(*queue[0].PhotoURL).Body))
}

func TestPhotoTaskIsRefusedWithoutAPhoto(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.Child().Post("/instances/"+family.CreateInstance(photoTask).ID+"/submit", nil)

	response.RequireProblem(http.StatusBadRequest, openapi.ErrorCodePhotoRequired)
}

func TestResubmissionNeedsANewPhoto(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(photoTask)
	uploadPhoto(family, instance.ID)
	family.Reject(family.Submit(instance.ID).ID, "")

	response := family.Child().Post("/instances/"+instance.ID+"/submit", nil)

	response.RequireProblem(http.StatusBadRequest, openapi.ErrorCodePhotoRequired)
	expected := uploadPhoto(family, instance.ID)
	assert.Equal(t, &expected, family.Submit(instance.ID).PhotoURL)
}

func TestResubmissionWithoutAPhotoDropsTheRejectedOne(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(nil)
	uploadPhoto(family, instance.ID)
	family.Reject(family.Submit(instance.ID).ID, "")

	family.Submit(instance.ID)

	assert.Nil(t, family.GetInstance(instance.ID).PhotoURL)
}

func TestSubmittedProofCannotBeReplaced(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	pending := family.Submit(family.CreateInstance(nil).ID)
	approved := family.Complete(family.CreateInstance(nil).ID)

	for _, instanceID := range []string{pending.ID, approved.ID} {
		family.Child().UploadPhoto(instanceID).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
	}
}

func TestSecondUploadReplacesTheFirst(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(photoTask)
	firstURL := uploadPhoto(family, instance.ID)

	secondURL := uploadPhoto(family, instance.ID)

	assert.Equal(t, http.StatusNotFound, family.Parent().Get(firstURL).Status)
	assert.Equal(t, http.StatusOK, family.Parent().Get(secondURL).Status)
}

func TestPhotoIsReadableOnlyByParentsAndItsUploader(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	photoURL := uploadPhoto(family, family.CreateInstance(photoTask).ID)

	assert.Equal(t, http.StatusOK, family.Child().Get(photoURL).Status)
	assert.Equal(t, http.StatusOK, family.LogIn().Parent().Get(photoURL).Status)
	assert.Equal(t, http.StatusNotFound, family.AddChildDevice().Get(photoURL).Status)
}

func TestOtherChildDeviceGetsNoPhotoURL(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	uploadPhoto(family, family.CreateInstance(photoTask).ID)

	actual := apitest.Decode[openapi.InstanceList](family.AddChildDevice().Get("/instances"))

	assert.Nil(t, actual.Items[0].PhotoURL)
}

func TestMissedInstanceTakesAPhotoForSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(photoTask)

	server.SetTime("2027-03-08T23:59:00-05:00")
	family.Child().UploadPhoto(instance.ID).RequireSuccess()

	server.SetTime("2027-03-09T00:00:00-05:00")
	family.Child().UploadPhoto(instance.ID).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestBadUploadIsRefusedAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	path := "/instances/" + family.CreateInstance(photoTask).ID + "/photo"

	for _, test := range []struct {
		fieldName      string
		content        []byte
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		{"photo", []byte("not an image"), http.StatusBadRequest, openapi.ErrorCodeUnsupportedImage},
		{"photo", nil, http.StatusBadRequest, openapi.ErrorCodeUnsupportedImage},
		{"file", encodePNG(t, 40, 30), http.StatusBadRequest, openapi.ErrorCodeValidationFailed},
		{"photo", make([]byte, photo.MaxUploadBytes+1), http.StatusRequestEntityTooLarge, openapi.ErrorCodePayloadTooLarge},
		{"photo", encodePNG(t, 3700, 3700), http.StatusRequestEntityTooLarge, openapi.ErrorCodePayloadTooLarge},
	} {
		response := family.Child().UploadFile(path, test.fieldName, test.content)

		problem := response.RequireProblem(test.expectedStatus, test.expectedCode)
		assert.Equal(t, "photo", (*problem.Errors)[0].Field)
	}
	assert.Zero(t, server.CountRows("photos"))
}

func TestUploadDuringAStoreOutageIsRetryableAndLeavesItsKeyRecorded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(photoTask)
	server.PhotoStore.SetUnavailable(true)

	response := family.Child().UploadPhoto(instance.ID)

	response.RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	var record model.Photo
	require.NoError(t, server.DB.Take(&record).Error)
	assert.Nil(t, record.InstanceID)
}
