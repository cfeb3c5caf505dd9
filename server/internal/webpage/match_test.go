package webpage

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

func TestFewerServiceErrorsLead(t *testing.T) {
	var summary stats.Summary
	summary.Home.Totals.ServiceErrors, summary.Away.Totals.ServiceErrors = 3, 9

	expected := comparison{Label: "Service errors", Home: "3", Away: "9", HomePercent: 25, Leader: volleyball.Home}
	assert.Contains(t, compareTeams(&summary), expected)
}

func TestNegativeEfficiencyTakesNoPartOfBar(t *testing.T) {
	assert.Zero(t, compareValues("Attack efficiency", new(-0.1), new(0.2), 3).HomePercent)
}

func TestUnknownEfficiencyHasNoLeader(t *testing.T) {
	assert.Empty(t, compareValues("Attack efficiency", nil, new(0.2), 3).Leader)
}
