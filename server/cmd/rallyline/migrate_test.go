package main

import (
	"encoding/json"
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
)

// firstReleaseDirectory is a backup with the first schema, from accesstest.TestWriteStoredBackup.
const firstReleaseDirectory = "testdata/first-release"

func migrateFirstRelease(t *testing.T) *deployment {
	t.Parallel()
	d := restoreBackup(t, firstReleaseDirectory)
	d.mustRun("migrate")
	return d
}

func TestMigrationsKeepEveryValueOfTheFirstRelease(t *testing.T) {
	t.Parallel()
	d := restoreBackup(t, firstReleaseDirectory)
	rowsByTable := map[string]string{}
	for _, table := range d.postgres.Query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rowsByTable[table] = d.postgres.Query("SELECT coalesce(jsonb_agg(t), '[]') FROM " + table + " t")[0]
		require.NotEqual(t, "[]", rowsByTable[table], "%s has no row", table)
	}

	d.mustRun("migrate")

	for table, rows := range rowsByTable {
		assert.Equal(t, []string{"t"}, d.postgres.Query("SELECT jsonb_agg(t) @> $1 FROM "+table+" t", rows), "%s lost a value", table)
	}
}

// This fails when a released migration is edited, which leaves existing databases without the change.
func TestMigratedFirstReleaseHasTheSchemaOfANewDatabase(t *testing.T) {
	migrated, created, backupDirectory := migrateFirstRelease(t), newDeployment(t), t.TempDir()
	created.mustRun("migrate")
	// A restore rewrites some expressions, so both schemas go through one.
	created.mustRun("backup", backupDirectory)

	assert.Equal(t, restoreBackup(t, backupDirectory).dumpSchema(), migrated.dumpSchema())
}

// dumpSchema returns the lines of the schema, without comments and psql commands.
func (d *deployment) dumpSchema() []string {
	output, err := exec.Command("pg_dump", "--schema-only", d.postgres.URL).Output()
	require.NoError(d.t, err)
	return regexp.MustCompile(`(?m)^[^-\\\n].*`).FindAllString(string(output), -1)
}

func TestEvidenceOfTheFirstReleaseDecodesWhole(t *testing.T) {
	d := migrateFirstRelease(t)
	storedValues := d.postgres.Query("SELECT evidence FROM match_analyses WHERE evidence IS NOT NULL")
	require.NotEmpty(t, storedValues)

	for _, stored := range storedValues {
		var decoded evidence.Match
		require.NoError(t, json.Unmarshal([]byte(stored), &decoded))
		encoded, err := json.Marshal(decoded)
		require.NoError(t, err)
		assert.Equal(t, []string{"t"}, d.postgres.Query("SELECT $1::jsonb @> $2::jsonb", string(encoded), stored))
	}
}

func TestFirstReleaseRunsOnThisServer(t *testing.T) {
	d := migrateFirstRelease(t)
	// The networks would take too long over this match's 80 seconds.
	d.postgres.Query("DELETE FROM matches WHERE opponent = 'Transcoding'")
	d.start()
	coach := d.logInAs(d.postgres.Query("SELECT email FROM users WHERE display_name = 'Morgan Ellis'")[0])
	findMatch := func(t *testing.T, opponent string) api.Match {
		return apitest.DecodeItems[api.Match](t, coach.Get("/matches?search="+opponent))[0]
	}

	t.Run("its video plays", func(t *testing.T) {
		assert.NotEmpty(t, mediatest.ReadMarkers(t, *findMatch(t, "Analyzed").VideoURL))
	})

	t.Run("its waiting upload is processed", func(t *testing.T) {
		d.runAllJobs()
		assert.Equal(t, api.MatchStatusReady, findMatch(t, "Waiting").Status)
	})

	t.Run("its observations give the same rallies", func(t *testing.T) {
		expected := findMatch(t, "Analyzed")
		d.postgres.Query("UPDATE matches SET rally_count = 0 WHERE id = $1", expected.ID)
		d.postgres.Query("DELETE FROM match_analyses WHERE match_id = $1", expected.ID)

		d.postgres.Query("SELECT count(*) FROM request_interpretation($1)", expected.ID)
		d.runAllJobs()

		assert.Equal(t, expected.RallyCount, findMatch(t, "Analyzed").RallyCount)
	})
}
