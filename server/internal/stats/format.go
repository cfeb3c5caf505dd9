package stats

import (
	"fmt"
	"math"
	"strconv"
)

// FormatDecimal writes value with digitCount decimals, rounding halves away from zero, and nil as "—".
func FormatDecimal(value *float64, digitCount int) string {
	if value == nil {
		return "—"
	}
	scale := math.Pow10(digitCount)
	// The conversion to int drops the sign of a negative zero.
	return strconv.FormatFloat(float64(int(math.Round(*value*scale)))/scale, 'f', digitCount, 64)
}

// FormatEfficiency writes an attack efficiency such as 0.400.
func FormatEfficiency(efficiency float64) string { return FormatDecimal(&efficiency, 3) }

// FormatPercent writes a rate from 0 to 1 as a whole percentage.
func FormatPercent(rate float64) string { return FormatDecimal(new(rate*100), 0) + "%" }

// FormatCount writes count with the noun that agrees with it.
func FormatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return fmt.Sprintf("%d %s", count, plural)
}

// FormatScore writes a score such as 25–22.
func FormatScore(home, away int) string { return fmt.Sprintf("%d–%d", home, away) }

// FormatVideoTime writes timeMs as 0:05, 18:42 or 1:42:10.
func FormatVideoTime(timeMs int) string {
	seconds := timeMs / 1000
	if seconds < 3600 {
		return fmt.Sprintf("%d:%02d", seconds/60, seconds%60)
	}
	return fmt.Sprintf("%d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
}
