package report

import (
	"fmt"
	"strings"

	"rallyline/server/internal/volleyball"
)

var positionNames = map[volleyball.Position]string{
	volleyball.PositionSetter:              "a setter",
	volleyball.PositionOutsideHitter:       "an outside hitter",
	volleyball.PositionOpposite:            "an opposite",
	volleyball.PositionMiddleBlocker:       "a middle blocker",
	volleyball.PositionLibero:              "a libero",
	volleyball.PositionDefensiveSpecialist: "a defensive specialist",
	volleyball.PositionOther:               "your level",
}

func writeHeadline(strength *assessment, improvement *trend) string {
	switch {
	case strength != nil && strength.isClearlyAbove():
		return strength.praise
	case improvement != nil:
		return fmt.Sprintf("Your %s is on the way up", improvement.noun)
	case strength != nil:
		return fmt.Sprintf("Your %s is something to build on", strength.noun)
	default:
		return "Here’s your next step"
	}
}

// writeText claims a difference from the typical value only where the assessment is clear.
func (s scope) writeText(strength *assessment, improvement *trend, focus *assessment) string {
	var sentences []string
	addSentence := func(format string, values ...any) { sentences = append(sentences, fmt.Sprintf(format, values...)) }

	if strength != nil && strength.isClearlyAbove() {
		addSentence("Your %s stood out %s.", strength.noun, s.phrase)
	} else if strength != nil {
		addSentence("Your %s looked like your best skill %s.", strength.noun, s.phrase)
	}
	if improvement != nil {
		addSentence("Good news: your %s rose from %s to %s, which is unlikely to be luck.",
			improvement.figureName, improvement.formatMean(improvement.earlier), improvement.formatMean(improvement.recent))
	}
	if focus != nil {
		sentences = append(sentences, writeFocusSentence(*focus))
	}
	return strings.Join(sentences, " ")
}

func writeFocusSentence(focus assessment) string {
	switch {
	case focus.isClearlyBelow():
		return fmt.Sprintf("You have the most to gain in your %s, so here’s a drill for it.", focus.noun)
	case focus.isObservedAbove():
		return fmt.Sprintf("Your %s is on track, so this drill is for taking it further.", focus.noun)
	default:
		return fmt.Sprintf("To keep growing, give your %s some extra reps.", focus.noun)
	}
}

func writeTrendNote(isTested bool) string {
	if isTested {
		return "No clear rise yet. Everyone has ups and downs, so we only call it improvement when it’s too big to be luck."
	}
	return fmt.Sprintf("Too early to tell. A trend needs at least %d matches, with plenty of touches in each.", 2*minPeriodMatchCount)
}
