package report

import (
	"fmt"

	"rallyline/server/internal/stats"
)

// wording is everything that a player reads about one metric. It is written for a 14-year-old.
type wording struct {
	title string
	// noun and figureName follow "your" in a sentence.
	noun, figureName string
	// measure is the unit beside the figure.
	measure string
	// praise is the headline when the skill is a clear strength.
	praise         string
	format         func(mean float64) string
	describeCounts func(counts stats.Counts, sampleSize int) string
	// drill is empty for a per-set metric, which is never the skill to work on.
	drill Drill
}

var (
	attackWording = wording{
		title: "Hitting", noun: "hitting", figureName: "hitting efficiency", measure: "efficiency",
		praise: "Your hitting is winning points",
		format: stats.FormatEfficiency, describeCounts: describeAttacks,
		drill: Drill{
			Name: "Good set, tough set",
			Steps: "A partner tosses 20 balls, some perfect and some off the net. Swing hard at the good ones. " +
				"Roll the tough ones high and deep into a corner.",
			Goal: "17 of 20 in the court",
		},
	}
	crossCourtWording = wording{
		title: "Cross-court attack", noun: "cross-court shot", measure: "efficiency",
		praise: "Your cross-court shot is a weapon",
		format: stats.FormatEfficiency, describeCounts: describeAttacks,
		drill: Drill{
			Name: "Deep corner",
			Steps: "Mark a box three big steps wide in the far cross-court corner. Hit 15 tosses with a full approach. " +
				"Keep the ball in front of your hitting shoulder and reach high.",
			Goal: "9 of 15 in the box",
		},
	}
	lineWording = wording{
		title: "Down the line", noun: "line shot", measure: "efficiency",
		praise: "Your line shot is a weapon",
		format: stats.FormatEfficiency, describeCounts: describeAttacks,
		drill: Drill{
			Name: "Hit the lane",
			Steps: "Mark a lane two big steps wide along the sideline. Use your cross-court approach on 15 tosses, " +
				"then turn your shoulders in the air and aim for the middle of the lane.",
			Goal: "9 of 15 in the lane",
		},
	}
	servePressureWording = wording{
		title: "Serve pressure", noun: "serve pressure", figureName: "ace rate", measure: "aces",
		praise: "Your serve is hard to handle",
		format: stats.FormatPercent,
		describeCounts: func(counts stats.Counts, serveCount int) string {
			return fmt.Sprintf("%s on %d serves", stats.FormatCount(counts[stats.Aces], "ace", "aces"), serveCount)
		},
		drill: Drill{
			Name: "Serve the seams",
			Steps: "Put two towels deep in the gaps where passers would stand side by side. Serve 10 at each, " +
				"flat and fast, below the top of the antenna.",
			Goal: "10 of 20 within a step of a towel",
		},
	}
	serveControlWording = wording{
		title: "Serve control", noun: "serve control", figureName: "share of serves in", measure: "in",
		praise: "Your team can count on your serve",
		format: stats.FormatPercent,
		describeCounts: func(counts stats.Counts, serveCount int) string {
			return fmt.Sprintf("%d of %d serves went in", serveCount-counts[stats.ServiceErrors], serveCount)
		},
		drill: Drill{
			Name: "Same toss every time",
			Steps: "Toss 10 times without hitting, and let the ball land just ahead of your hitting shoulder. " +
				"Then serve with that toss and one slow breath before each.",
			Goal: "10 serves in a row in the court",
		},
	}
	passWording = wording{
		title: "Passing", noun: "passing", figureName: "pass rating", measure: "out of 3",
		praise: "Your passing starts the attack",
		format: func(mean float64) string { return stats.FormatDecimal(&mean, 2) },
		describeCounts: func(counts stats.Counts, passCount int) string {
			return fmt.Sprintf("%d perfect and %d good, of %d passes", counts[stats.ReceptionsRated3], counts[stats.ReceptionsRated2], passCount)
		},
		drill: Drill{
			Name: "Beat the ball, then freeze",
			Steps: "A partner serves 20 balls a step or two away from you. Get there before the ball, " +
				"angle your platform to the setter’s spot, and hold it for one second.",
			Goal: "12 of 20 within a step of the target",
		},
	}
	digWording = wording{
		title: "Defense", noun: "defense", figureName: "digs per set", measure: "digs per set",
		praise: "Your defense keeps rallies alive",
		format: formatPerSet,
		describeCounts: func(counts stats.Counts, setCount int) string {
			return describePerSet(counts[stats.Digs], "digs", setCount)
		},
	}
	blockWording = wording{
		title: "Blocking", noun: "blocking", figureName: "blocks per set", measure: "blocks per set",
		praise: "You’re hard to hit past",
		format: formatPerSet,
		describeCounts: func(counts stats.Counts, setCount int) string {
			return describePerSet(counts[stats.BlockSolos]+counts[stats.BlockAssists], "blocks", setCount)
		},
	}
	setWording = wording{
		title: "Setting", noun: "setting", figureName: "assists per set", measure: "assists per set",
		praise: "Your sets turn into points",
		format: formatPerSet,
		describeCounts: func(counts stats.Counts, setCount int) string {
			return describePerSet(counts[stats.Assists], "assists", setCount)
		},
	}
)

func describeAttacks(counts stats.Counts, attemptCount int) string {
	return fmt.Sprintf("%s and %s on %d swings", stats.FormatCount(counts[stats.Kills], "kill", "kills"),
		stats.FormatCount(counts[stats.AttackErrors], "error", "errors"), attemptCount)
}

func describePerSet(count int, pluralNoun string, setCount int) string {
	return fmt.Sprintf("%d %s in %s", count, pluralNoun, stats.FormatCount(setCount, "set", "sets"))
}

func formatPerSet(mean float64) string { return stats.FormatDecimal(&mean, 1) }
