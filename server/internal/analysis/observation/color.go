package observation

import "math"

// Color is a CIELAB color: L from 0 to 100, A and B from about -100 to 100.
type Color struct {
	L, A, B int8
}

// Distance returns the CIE76 color difference. Two views of one shirt usually differ by less than 20.
func (color Color) Distance(other Color) float64 {
	l, a, b := float64(color.L)-float64(other.L), float64(color.A)-float64(other.A), float64(color.B)-float64(other.B)
	return math.Sqrt(l*l + a*a + b*b)
}

// NewColor converts an sRGB color to CIELAB under the D65 white point.
func NewColor(red, green, blue byte) Color {
	r, g, b := linearizeChannel(red), linearizeChannel(green), linearizeChannel(blue)
	x := compressTristimulus((0.4124*r + 0.3576*g + 0.1805*b) / 0.9505)
	y := compressTristimulus(0.2126*r + 0.7152*g + 0.0722*b)
	z := compressTristimulus((0.0193*r + 0.1192*g + 0.9505*b) / 1.089)
	return Color{L: int8(math.Round(116*y - 16)), A: int8(math.Round(500 * (x - y))), B: int8(math.Round(200 * (y - z)))}
}

func linearizeChannel(value byte) float64 {
	encoded := float64(value) / 255
	if encoded <= 0.04045 {
		return encoded / 12.92
	}
	return math.Pow((encoded+0.055)/1.055, 2.4)
}

func compressTristimulus(ratio float64) float64 {
	if ratio > 0.008856 {
		return math.Cbrt(ratio)
	}
	return 7.787*ratio + 16.0/116
}
