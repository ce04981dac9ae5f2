package photo_test

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"io"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/photo"
)

func TestProcessAppliesEXIFOrientation(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	testCases := []struct {
		orientation                       uint16
		expectedSize                      image.Point
		expectedTopLeft, expectedTopRight color.Color
	}{
		{1, landscape, red, green},
		{2, landscape, green, red},
		{3, landscape, yellow, blue},
		{4, landscape, blue, yellow},
		{5, portrait, red, blue},
		{6, portrait, blue, red},
		{7, portrait, yellow, green},
		{8, portrait, green, yellow},
		{99, landscape, red, green},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprint("orientation ", testCase.orientation), func(t *testing.T) {
			upload := insertEXIF(encodeJPEG(t, drawQuadrants(64, 32)), buildEXIF(testCase.orientation))

			actual := processToImage(t, upload)

			require.Equal(t, testCase.expectedSize, actual.Bounds().Size())
			assertColor(t, testCase.expectedTopLeft, actual.At(4, 4))
			assertColor(t, testCase.expectedTopRight, actual.At(testCase.expectedSize.X-4, 4))
		})
	}
}

func TestProcessRemovesGPSTags(t *testing.T) {
	upload := insertEXIF(encodeJPEG(t, drawQuadrants(64, 32)), buildEXIF(6))
	require.Contains(t, listTagNames(t, upload), "GPSLatitudeRef")

	actual, err := processUpload(t, upload)

	require.NoError(t, err)
	assert.Empty(t, listTagNames(t, actual))
}

func TestProcessAcceptsDamagedMetadata(t *testing.T) {
	upload := insertEXIF(encodeJPEG(t, drawQuadrants(64, 32)), buildEXIF(6)[:11])

	assertColor(t, red, processToImage(t, upload).At(4, 4))
}

func TestProcessDecodesEachEncoding(t *testing.T) {
	// Each fixture holds the image of drawQuadrants(64, 32), in an encoding that Go cannot write.
	for _, fileName := range []string{"progressive.jpg", "lossy.webp", "lossless.webp", "interlaced-16-bit.png"} {
		t.Run(fileName, func(t *testing.T) {
			actual := processToImage(t, readFixture(t, fileName))

			assertColor(t, red, actual.At(4, 4))
			assertColor(t, yellow, actual.At(60, 28))
		})
	}
}

func TestProcessDecodesGrayscale(t *testing.T) {
	source := image.NewGray(image.Rect(0, 0, 16, 16))
	source.Pix = bytes.Repeat([]byte{128}, len(source.Pix))

	assertColor(t, color.Gray{Y: 128}, processToImage(t, encodeJPEG(t, source)).At(8, 8))
}

func TestProcessFlattensTransparencyOnWhite(t *testing.T) {
	transparent := image.NewNRGBA(image.Rect(0, 0, 16, 16))

	assertColor(t, color.White, processToImage(t, encodePNG(t, transparent)).At(8, 8))
}

func TestProcessFitsThePhotoIn1600Pixels(t *testing.T) {
	testCases := []struct {
		name           string
		size, expected image.Point
	}{
		{"12 megapixels", image.Pt(4032, 3024), image.Pt(1600, 1200)},
		{"portrait", image.Pt(1000, 2000), image.Pt(800, 1600)},
		{"one pixel high", image.Pt(20_000, 1), image.Pt(1600, 1)},
		{"already small", image.Pt(640, 480), image.Pt(640, 480)},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			upload := encodeJPEG(t, image.NewGray(image.Rectangle{Max: testCase.size}))

			assert.Equal(t, testCase.expected, processToImage(t, upload).Bounds().Size())
		})
	}
}

func TestProcessAcceptsAFileAtTheSizeLimit(t *testing.T) {
	_, err := processUpload(t, padToLength(encodeJPEG(t, drawQuadrants(64, 32)), photo.MaxUploadBytes))

	assert.NoError(t, err)
}

func TestProcessRefusesInvalidUploads(t *testing.T) {
	validJPEG, validPNG := encodeJPEG(t, drawQuadrants(640, 320)), encodePNG(t, drawQuadrants(640, 320))
	var validGIF bytes.Buffer
	require.NoError(t, gif.Encode(&validGIF, drawQuadrants(64, 32), nil))
	testCases := []struct {
		name     string
		upload   []byte
		expected error
	}{
		{"empty file", nil, photo.ErrUnsupported},
		{"text", []byte("not an image"), photo.ErrUnsupported},
		{"GIF", validGIF.Bytes(), photo.ErrUnsupported},
		{"truncated JPEG header", validJPEG[:20], photo.ErrUnsupported},
		{"truncated JPEG", validJPEG[:len(validJPEG)/2], photo.ErrUnsupported},
		{"truncated PNG", validPNG[:len(validPNG)/2], photo.ErrUnsupported},
		{"truncated WebP", readFixture(t, "lossy.webp")[:60], photo.ErrUnsupported},
		{"one byte over the limit", padToLength(validJPEG, photo.MaxUploadBytes+1), photo.ErrTooLarge},
		// These hold no pixel data, so only a check before decoding can report their size.
		{"over 13 megapixels", buildPNGHeader(4000, 3251), photo.ErrTooManyPixels},
		{"side over 20,000 pixels", buildPNGHeader(13_000_000, 1), photo.ErrTooManyPixels},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := processUpload(t, testCase.upload)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestProcessReportsAnInterruptedUpload(t *testing.T) {
	upload := io.MultiReader(strings.NewReader("partial"), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := photo.NewProcessor().Process(t.Context(), upload)

	assert.ErrorIs(t, err, photo.ErrIncomplete)
}

func TestProcessStopsWhenTheRequestIsCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := photo.NewProcessor().Process(ctx, bytes.NewReader(readFixture(t, "progressive.jpg")))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestProcessLeavesNoTemporaryFile(t *testing.T) {
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	_, acceptedErr := processUpload(t, readFixture(t, "progressive.jpg"))
	_, refusedErr := processUpload(t, []byte("not an image"))

	require.NoError(t, acceptedErr)
	require.Error(t, refusedErr)
	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
