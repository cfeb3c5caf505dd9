package main

import (
	"os"
	"testing"
)

// runMainVariable makes the test binary run as rallyline, so that tests start real processes without a build.
const runMainVariable = "RALLYLINE_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}
