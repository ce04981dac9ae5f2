package main

import (
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"io"
	"math"
)

const photoWidth, photoHeight = 640, 480

// shape is a rectangle with rounded corners. rgb is 0xRRGGBB.
type shape struct {
	x, y, width, height, radius int
	rgb                         uint32
}

// sceneByIcon holds a picture for each task that needs a photo, back to front.
var sceneByIcon = map[string][]shape{
	"bed": {
		{0, 0, 640, 340, 0, 0xDCE9F5}, {0, 340, 640, 140, 0, 0xD2A97C}, // Wall and floor.
		{400, 40, 170, 140, 10, 0xFFFFFF}, {412, 52, 146, 116, 4, 0x9AD1F5}, {500, 66, 40, 40, 20, 0xFFE08A}, // Window.
		{70, 160, 36, 260, 16, 0x9C6B43}, {534, 250, 36, 170, 16, 0x9C6B43}, {90, 345, 460, 40, 0, 0x85583A}, // Frame.
		{106, 275, 428, 72, 18, 0xFFFFFF}, {116, 232, 116, 56, 26, 0xFFF3D1}, // Mattress and pillow.
		{240, 262, 296, 106, 20, 0x6366F1}, {240, 262, 52, 106, 20, 0xA5B4FC}, // Blanket.
	},
	"teddy": {
		{0, 0, 640, 400, 0, 0xFCE7EF}, {0, 400, 640, 80, 0, 0xD2A97C}, // Wall and floor.
		{110, 60, 420, 370, 12, 0xFFFFFF}, {128, 78, 384, 158, 4, 0xEADFD3}, {128, 254, 384, 158, 4, 0xEADFD3}, // Shelf.
		{146, 116, 28, 120, 4, 0xEF4444}, {178, 132, 24, 104, 4, 0x3B82F6}, {206, 122, 30, 114, 4, 0x10B981}, // Books.
		{372, 100, 30, 30, 15, 0x9C6B43}, {428, 100, 30, 30, 15, 0x9C6B43}, {370, 166, 90, 70, 32, 0xB07D52}, // Bear.
		{377, 106, 76, 72, 36, 0xB07D52}, {400, 142, 30, 24, 12, 0xF3DDBF}, {397, 130, 8, 8, 4, 0x292524}, {425, 130, 8, 8, 4, 0x292524},
		{146, 312, 150, 100, 12, 0xFBBF24}, {196, 332, 50, 14, 7, 0xB45309}, {400, 322, 90, 90, 45, 0xF472B6}, // Box and ball.
	},
	"plate": {
		{0, 0, 640, 480, 0, 0xC99A68}, {70, 70, 500, 340, 28, 0x7FB7A4}, // Table and mat.
		{200, 120, 240, 240, 120, 0xFFFFFF}, {236, 156, 168, 168, 84, 0xEEF2F6}, // Plate.
		{104, 140, 76, 210, 8, 0xFFF3D1}, {136, 200, 12, 135, 6, 0x94A3B8}, {126, 156, 32, 56, 12, 0x94A3B8}, // Napkin and spoon.
		{466, 190, 12, 150, 6, 0x64748B}, {466, 170, 22, 96, 10, 0xCBD5E1}, {484, 88, 68, 68, 34, 0xD7EEFB}, // Knife and glass.
	},
}

// drawPhoto writes the scene of a task's icon as a JPEG image.
func drawPhoto(writer io.Writer, icon string) error {
	canvas := image.NewRGBA(image.Rect(0, 0, photoWidth, photoHeight))
	for _, shape := range sceneByIcon[icon] {
		shape.drawOn(canvas)
	}
	return jpeg.Encode(writer, canvas, nil)
}

func (s shape) drawOn(canvas draw.Image) {
	fill := image.NewUniform(color.RGBA{R: uint8(s.rgb >> 16 & 0xFF), G: uint8(s.rgb >> 8 & 0xFF), B: uint8(s.rgb & 0xFF), A: 0xFF})
	for row := range s.height {
		// depth is how far the row reaches into a corner, which narrows it on both sides.
		depth := max(0, s.radius-row, row-(s.height-1-s.radius))
		inset := s.radius - int(math.Sqrt(float64(s.radius*s.radius-depth*depth)))
		draw.Draw(canvas, image.Rect(s.x+inset, s.y+row, s.x+s.width-inset, s.y+row+1), fill, image.Point{}, draw.Src)
	}
}
