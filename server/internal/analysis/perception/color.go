package perception

import "encoding/binary"

// fullRangeLumas maps limited-range luma to the range from 0 to 255.
var fullRangeLumas = func() (table [256]byte) {
	for luma := range table {
		table[luma] = clampToByte((luma - 16) * 298 >> 8)
	}
	return table
}()

// fullRangeLumaPairs applies fullRangeLumas to both bytes of its index.
var fullRangeLumaPairs = func() (table [1 << 16]uint16) {
	for pair := range table {
		table[pair] = uint16(fullRangeLumas[pair>>8])<<8 | uint16(fullRangeLumas[pair&0xff])
	}
	return table
}()

// expandLuma converts source, whose length is a multiple of 8, to the full range.
func expandLuma(target, source []byte) {
	expandPair := func(lumas uint64, shift int) uint64 { return uint64(fullRangeLumaPairs[uint16(lumas>>shift)]) << shift }
	for offset := 0; offset < len(source); offset += 8 {
		lumas := binary.LittleEndian.Uint64(source[offset : offset+8])
		binary.LittleEndian.PutUint64(target[offset:offset+8], expandPair(lumas, 0)|expandPair(lumas, 16)|expandPair(lumas, 32)|expandPair(lumas, 48))
	}
}

// packedColor holds red, green and blue in lanes of laneBitCount bits, so that one addition sums all three. Each is in
// units of 1/256, and laneBias keeps it positive.
type packedColor int64

const (
	laneBitCount = 20
	laneBias     = 1 << 17
	// laneOnes has the value 1 in each lane.
	laneOnes = 1 | 1<<laneBitCount | 1<<(2*laneBitCount)
)

func packColor(red, green, blue int) packedColor {
	return packedColor(red) + packedColor(green)<<laneBitCount + packedColor(blue)<<(2*laneBitCount)
}

// lumaTerms, blueTerms and redTerms are the columns of the limited-range BT.709 matrix, times each sample value. A
// full-range video gains a little contrast, to which the networks are indifferent.
var lumaTerms, blueTerms, redTerms = func() (lumas, blues, reds [256]packedColor) {
	for sample := range 256 {
		chroma := sample - 128
		lumas[sample] = laneOnes * (packedColor(fullRangeLumas[sample])<<8 + laneBias)
		blues[sample], reds[sample] = packColor(0, -55*chroma, 541*chroma), packColor(459*chroma, -136*chroma, 0)
	}
	return lumas, blues, reds
}()

// clampedChannels maps the integer part of a lane to a byte.
var clampedChannels = func() (table [1 << (laneBitCount - 8)]byte) {
	for value := range table {
		table[value] = clampToByte(value - laneBias>>8)
	}
	return table
}()

// writeRGB converts one pixel.
func writeRGB(pixel *[3]byte, luma, blueChroma, redChroma byte) {
	const mask = packedColor(len(clampedChannels) - 1)
	color := (lumaTerms[luma] + blueTerms[blueChroma] + redTerms[redChroma]) >> 8
	pixel[0] = clampedChannels[color&mask]
	pixel[1] = clampedChannels[color>>laneBitCount&mask]
	pixel[2] = clampedChannels[color>>(2*laneBitCount)&mask]
}

func clampToByte(value int) byte { return byte(min(max(value, 0), 255)) }
