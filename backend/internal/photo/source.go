package photo

import (
	"bufio"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"
	"os"

	"github.com/bep/imagemeta"
	"golang.org/x/image/webp"
)

// sniffLength is the number of bytes that http.DetectContentType considers.
const sniffLength = 512

type imageFormat struct {
	decodeConfig   func(io.Reader) (image.Config, error)
	decode         func(io.Reader) (image.Image, error)
	metadataFormat imagemeta.ImageFormat
}

// formatsByContentType replaces image.Decode, which would also run the GIF, BMP and TIFF decoders
// that the imaging package registers.
var formatsByContentType = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, imagemeta.JPEG},
	"image/png":  {png.DecodeConfig, png.Decode, imagemeta.PNG},
	"image/webp": {webp.DecodeConfig, webp.Decode, imagemeta.WebP},
}

// sourceImage is an uploaded file whose header has passed the format and size checks.
type sourceImage struct {
	file       *os.File
	format     imageFormat
	pixelCount int64
}

func inspectImage(file *os.File) (sourceImage, error) {
	reader := bufio.NewReader(readFromStart(file))
	// A file shorter than sniffLength yields an error along with all of its bytes.
	header, _ := reader.Peek(sniffLength)
	format, isSupported := formatsByContentType[http.DetectContentType(header)]
	if !isSupported {
		return sourceImage{}, ErrUnsupported
	}
	config, err := format.decodeConfig(reader)
	if err != nil {
		return sourceImage{}, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}

	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 {
		return sourceImage{}, ErrUnsupported
	}
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxInputSide {
		return sourceImage{}, fmt.Errorf("%w: %dx%d", ErrTooManyPixels, config.Width, config.Height)
	}
	return sourceImage{file: file, format: format, pixelCount: pixelCount}, nil
}

func (s sourceImage) decode(ctx context.Context) (image.Image, error) {
	decodeContext, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()

	decoded, err := s.format.decode(bufio.NewReader(contextReader{decodeContext, readFromStart(s.file)}))
	if ctx.Err() != nil {
		return nil, fmt.Errorf("decode photo: %w", ctx.Err())
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	return decoded, nil
}

func readFromStart(file *os.File) *io.SectionReader {
	return io.NewSectionReader(file, 0, MaxUploadBytes)
}

// contextReader makes a decoder, which takes no context, stop at its next read once ctx is done.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
