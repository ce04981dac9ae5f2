package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"
)

// MaxUploadBytes is the size limit of an uploaded file.
const MaxUploadBytes = 10 << 20

const (
	maxPixelCount = 13_000_000
	// maxInputSide exists because the memory for resampling grows with a side, not with the area.
	maxInputSide = 20_000
	// minDecodeWeight accounts for the decoder buffers that do not depend on the pixel count.
	minDecodeWeight = 2_000_000
	// decodeTimeout stops a progressive JPEG with thousands of scans from blocking other uploads.
	decodeTimeout = 20 * time.Second
	maxOutputSide = 1600
	outputQuality = 82
)

// The errors for which the upload is at fault. Process wraps them.
var (
	ErrTooLarge      = fmt.Errorf("photo is larger than %d bytes", MaxUploadBytes)
	ErrTooManyPixels = fmt.Errorf("photo has more than %d pixels, or a side longer than %d", maxPixelCount, maxInputSide)
	ErrUnsupported   = errors.New("photo is not a valid JPEG, PNG or WebP image")
	ErrIncomplete    = errors.New("photo upload could not be read to its end")
)

// Processor converts uploads to upright JPEG images without metadata. Its memory bound holds per
// instance, so a server uses one for all requests.
type Processor struct {
	decodedPixels *semaphore.Weighted
}

// NewProcessor returns a Processor that decodes at most one maximum-size photo's pixels at a time.
func NewProcessor() *Processor {
	return &Processor{decodedPixels: semaphore.NewWeighted(maxPixelCount)}
}

// Process reads upload and returns it as a JPEG image of at most 1,600 pixels a side.
func (p *Processor) Process(ctx context.Context, upload io.Reader) ([]byte, error) {
	// Uploads are queued on disk, so the number of parallel uploads does not affect memory.
	file, err := os.CreateTemp("", "tidystar-upload-*")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()

	if err := copyUpload(file, upload); err != nil {
		return nil, err
	}
	source, err := inspectImage(file)
	if err != nil {
		return nil, err
	}

	weight := max(source.pixelCount, minDecodeWeight)
	if err := p.decodedPixels.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer p.decodedPixels.Release(weight)

	decoded, err := source.decode(ctx)
	if err != nil {
		return nil, err
	}
	// Shrinking comes first, because rotating copies the image.
	shrunk := imaging.Fit(decoded, maxOutputSide, maxOutputSide, imaging.CatmullRom)
	return encodeJPEG(applyOrientation(shrunk, source.readOrientation()))
}

func copyUpload(file *os.File, upload io.Reader) error {
	byteCount, err := io.Copy(file, io.LimitReader(upload, MaxUploadBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write temporary file: %w", err)
	}
	if err != nil {
		return fmt.Errorf("%w: %w", ErrIncomplete, err)
	}
	if byteCount > MaxUploadBytes {
		return ErrTooLarge
	}
	return nil
}

// encodeJPEG draws source on white first, since JPEG would turn transparent pixels black.
func encodeJPEG(source image.Image) ([]byte, error) {
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)

	var output bytes.Buffer
	if err := jpeg.Encode(&output, canvas, &jpeg.Options{Quality: outputQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}
