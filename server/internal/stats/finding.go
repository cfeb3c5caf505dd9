package stats

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"slices"

	"rallyline/server/internal/volleyball"
)

const (
	minimumSampleSize = 20
	// minimumZScore is above the usual 1.96 because a season makes about twenty comparisons.
	minimumZScore = 2.5
	findingLimit  = 3
)

// Finding is a strength or a weakness, in the words that a coach reads.
type Finding struct {
	Title   string `json:"title"`
	Figure  string `json:"figure"`
	Measure string `json:"measure"`
	// Baseline is the figure that this one differs from.
	Baseline   string `json:"baseline"`
	SampleSize int    `json:"sampleSize"`
	SampleUnit string `json:"sampleUnit"`
	// Filter selects the SampleSize touches or rallies.
	Filter Filter `json:"filter"`
	zScore float64
}

// metric is the mean of a sample whose members score +1 when they count in gain, −1 in loss, and 0 otherwise.
type metric struct {
	name, sampleUnit   string
	sample, gain, loss Stat
	format             func(float64) string
}

var (
	efficiencyMetric   = metric{"efficiency", "attempts", AttackAttempts, Kills, AttackErrors, FormatEfficiency}
	sideOutMetric      = metric{"side-out", "rallies", ReceiveRallies, SideOuts, "", FormatPercent}
	breakPointMetric   = metric{"break points", "rallies", ServeRallies, BreakPoints, "", FormatPercent}
	aceMetric          = metric{"aces", "serves", ServeAttempts, Aces, "", FormatPercent}
	perfectPassMetric  = metric{"perfect", "receptions", ReceptionAttempts, ReceptionsRated3, "", FormatPercent}
	firstBallMetric    = metric{"kills", "receptions", ReceptionAttempts, FirstBallKills, "", FormatPercent}
	serviceErrorMetric = metric{"errors", "serves", ServeAttempts, "", ServiceErrors, func(mean float64) string { return FormatPercent(-mean) }}
)

func (m metric) computeMean(counts Counts) float64 {
	return float64(counts[m.gain]-counts[m.loss]) / float64(counts[m.sample])
}

// computeZScore returns the difference between the means of subject and baseline in pooled standard errors, or 0 when
// either sample is smaller than minimumSampleSize.
func (m metric) computeZScore(subject, baseline Counts) float64 {
	subjectSize, baselineSize := float64(subject[m.sample]), float64(baseline[m.sample])
	if min(subjectSize, baselineSize) < minimumSampleSize {
		return 0
	}
	pooled := maps.Clone(subject)
	pooled.Add(baseline)
	pooledMean := m.computeMean(pooled)
	variance := float64(pooled[m.gain]+pooled[m.loss])/(subjectSize+baselineSize) - pooledMean*pooledMean
	if variance <= 0 {
		return 0
	}
	return (m.computeMean(subject) - m.computeMean(baseline)) / math.Sqrt(variance*(1/subjectSize+1/baselineSize))
}

// findingCandidate is one part of our play. It is compared with the rest of our play, or with the opponents when
// dimensions select everything.
type findingCandidate struct {
	title        string
	metric       metric
	dimensions   Dimensions
	baselineName string
}

func listFindingCandidates() []findingCandidate {
	candidates := []findingCandidate{
		{"Attacking", efficiencyMetric, Dimensions{}, "Opponents"},
		{"Serve pressure", aceMetric, Dimensions{}, "Opponents"},
		{"Serve control", serviceErrorMetric, Dimensions{}, "Opponents"},
		{"Passing", perfectPassMetric, Dimensions{}, "Opponents"},
		{"First-ball attack", firstBallMetric, Dimensions{}, "Opponents"},
		{"Left-side attack", efficiencyMetric, Dimensions{Zone: 4}, "Other zones"},
		{"Middle attack", efficiencyMetric, Dimensions{Zone: 3}, "Other zones"},
		{"Right-side attack", efficiencyMetric, Dimensions{Zone: 2}, "Other zones"},
	}
	for rotation := 1; rotation <= volleyball.RotationCount; rotation++ {
		for _, rallyMetric := range []metric{sideOutMetric, breakPointMetric} {
			title := fmt.Sprintf("Rotation %d", rotation)
			candidates = append(candidates, findingCandidate{title, rallyMetric, Dimensions{Rotation: rotation}, "Other rotations"})
		}
	}
	return candidates
}

// selectSamples returns the counts of the candidate and those that it is compared with.
func (c findingCandidate) selectSamples(season *Season) (subject, baseline Counts) {
	subject, baseline = Counts{}, Counts{}
	if c.dimensions == (Dimensions{}) {
		for _, match := range season.Matches {
			subject.Add(match.Home)
			baseline.Add(match.Away)
		}
		return subject, baseline
	}
	filter := Filter{Dimensions: c.dimensions}
	for _, cell := range season.Tally {
		isUnknown := (c.dimensions.Zone != 0 && cell.Zone == 0) || (c.dimensions.Rotation != 0 && cell.Rotation == 0)
		if filter.Matches(&cell.Key) {
			subject[cell.Stat] += cell.Count
		} else if !isUnknown {
			baseline[cell.Stat] += cell.Count
		}
	}
	return subject, baseline
}

// listFindings returns the differences that are too large to be chance, the most certain first.
func listFindings(season *Season) (strengths, weaknesses []Finding) {
	var findings []Finding
	for _, candidate := range listFindingCandidates() {
		subject, baseline := candidate.selectSamples(season)
		measured := candidate.metric
		zScore := measured.computeZScore(subject, baseline)
		if math.Abs(zScore) < minimumZScore {
			continue
		}
		candidate.dimensions.TeamSide = volleyball.Home
		findings = append(findings, Finding{
			Title:      candidate.title,
			Figure:     measured.format(measured.computeMean(subject)),
			Measure:    measured.name,
			Baseline:   candidate.baselineName + " " + measured.format(measured.computeMean(baseline)),
			SampleSize: subject[measured.sample],
			SampleUnit: measured.sampleUnit,
			Filter:     Filter{Stats: []Stat{measured.sample}, Dimensions: candidate.dimensions},
			zScore:     zScore,
		})
	}
	slices.SortStableFunc(findings, func(a, b Finding) int { return cmp.Compare(math.Abs(b.zScore), math.Abs(a.zScore)) })

	strengths, weaknesses = []Finding{}, []Finding{}
	for _, finding := range findings {
		if finding.zScore > 0 && len(strengths) < findingLimit {
			strengths = append(strengths, finding)
		} else if finding.zScore < 0 && len(weaknesses) < findingLimit {
			weaknesses = append(weaknesses, finding)
		}
	}
	return strengths, weaknesses
}
