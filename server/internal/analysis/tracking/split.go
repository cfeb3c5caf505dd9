package tracking

import "math"

// appendNumberRuns appends run to tracklets, divided wherever its reads change from one number to another. A box can slide
// from one player to a teammate who passes in front, with no ambiguous link.
func appendNumberRuns(tracklets []*tracklet, run []detection) []*tracklet {
	whole := newTracklet(run)
	index, ok := whole.findNumberChange()
	if !ok {
		return append(tracklets, whole)
	}
	return appendNumberRuns(appendNumberRuns(tracklets, run[:index:index]), run[index:])
}

// findNumberChange returns the index of the first detection of a second player. It favors an index that separates the
// two numbers well and has a costly link.
func (tracklet *tracklet) findNumberChange() (changeIndex int, ok bool) {
	if len(tracklet.votes) < 2 {
		return 0, false
	}
	before, after := JerseyVotes{}, JerseyVotes{}
	after.AddVotes(tracklet.votes)
	bestScore := math.Inf(-1)
	for index := 1; index < len(tracklet.detections); index++ {
		if read := tracklet.detections[index-1].Jersey; read != nil {
			before[read.Number] += weighRead(*read)
			after[read.Number] -= weighRead(*read)
		}
		if conflict := -compareNumbers(before, after); conflict >= minConflictWeight {
			if score := conflict + measureLinkCost(tracklet.detections[:index], tracklet.detections[index]); score > bestScore {
				changeIndex, bestScore, ok = index, score, true
			}
		}
	}
	return changeIndex, ok
}
