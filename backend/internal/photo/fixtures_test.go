package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/bep/imagemeta"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/photo"
)

var (
	red    = color.RGBA{R: 255, A: 255}
	green  = color.RGBA{G: 255, A: 255}
	blue   = color.RGBA{B: 255, A: 255}
	yellow = color.RGBA{R: 255, G: 255, A: 255}
)

func processUpload(t *testing.T, upload []byte) ([]byte, error) {
	return photo.NewProcessor().Process(t.Context(), bytes.NewReader(upload))
}

func processToImage(t *testing.T, upload []byte) image.Image {
	t.Helper()
	output, err := processUpload(t, upload)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(output))
	require.NoError(t, err)
	return decoded
}

// assertColor allows for the error of lossy compression.
func assertColor(t *testing.T, expected, actual color.Color) {
	t.Helper()
	listChannels := func(value color.Color) []uint32 {
		r, g, b, _ := value.RGBA()
		return []uint32{r >> 8, g >> 8, b >> 8}
	}
	assert.InDeltaSlice(t, listChannels(expected), listChannels(actual), 24)
}

// drawQuadrants returns an image with red and green on top, and blue and yellow below.
func drawQuadrants(width, height int) image.Image {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	for index, quadrantColor := range []color.Color{red, green, blue, yellow} {
		quadrant := image.Rect(0, 0, width/2, height/2).Add(image.Pt(index%2*width/2, index/2*height/2))
		draw.Draw(canvas, quadrant, image.NewUniform(quadrantColor), image.Point{}, draw.Src)
	}
	return canvas
}

func encodeJPEG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, jpeg.Encode(&output, source, nil))
	return output.Bytes()
}

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, png.Encode(&output, source))
	return output.Bytes()
}

func readFixture(t *testing.T, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return content
}

func padToLength(content []byte, byteCount int) []byte {
	return slices.Concat(content, make([]byte, byteCount-len(content)))
}

// buildEXIF returns a big-endian TIFF structure with an orientation and one GPS tag.
func buildEXIF(orientation uint16) []byte {
	return []byte{
		'M', 'M', 0, 42, 0, 0, 0, 8, // Header; the first directory is at offset 8.
		0, 2, // It has two entries.
		0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, byte(orientation), 0, 0, // Orientation.
		0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38, // The GPS directory is at offset 38.
		0, 0, 0, 0,
		0, 1, // It has one entry.
		0, 1, 0, 2, 0, 0, 0, 2, 'N', 0, 0, 0, // GPSLatitudeRef.
		0, 0, 0, 0,
	}
}

// insertEXIF adds an APP1 segment after the start-of-image marker.
func insertEXIF(encodedJPEG, exif []byte) []byte {
	payload := slices.Concat([]byte("Exif\x00\x00"), exif)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(encodedJPEG[:2], segmentHeader, payload, encodedJPEG[2:])
}

// buildPNGHeader returns the signature and IHDR chunk of an 8-bit RGB image.
func buildPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = append(binary.BigEndian.AppendUint32(chunk, height), 8, 2, 0, 0, 0)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk)
}

func listTagNames(t *testing.T, encodedJPEG []byte) []string {
	t.Helper()
	var tagNames []string
	_, err := imagemeta.Decode(imagemeta.Options{
		R:               bytes.NewReader(encodedJPEG),
		ImageFormat:     imagemeta.JPEG,
		ShouldHandleTag: func(imagemeta.TagInfo) bool { return true },
		HandleTag: func(tag imagemeta.TagInfo) error {
			tagNames = append(tagNames, tag.Tag)
			return nil
		},
	})
	require.NoError(t, err)
	return tagNames
}
