package photo

import (
	"image"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

const uprightOrientation = 1

// correctionsByOrientation maps each EXIF orientation to the transform that makes the image
// upright. The imaging package rotates counterclockwise.
var correctionsByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation returns the EXIF orientation. Missing or damaged metadata counts as upright: the
// pixels are still a usable photo.
func (s sourceImage) readOrientation() uint16 {
	orientation := uint16(uprightOrientation)
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           readFromStart(s.file),
		ImageFormat: s.format.metadataFormat,
		Sources:     imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error {
			value, isShort := tag.Value.(uint16)
			if tag.Tag != "Orientation" || !isShort {
				return nil
			}
			orientation = value
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if correct, needsCorrection := correctionsByOrientation[orientation]; needsCorrection {
		return correct(source)
	}
	return source
}
