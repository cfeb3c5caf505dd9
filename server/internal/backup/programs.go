package backup

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
)

// copyMedia copies the files that destination lacks, except temporary ones.
func copyMedia(ctx context.Context, source, destination string, rsyncOptions ...string) error {
	// rsync takes a relative path with a colon for a remote host.
	source, sourceErr := filepath.Abs(source)
	destination, destinationErr := filepath.Abs(destination)
	if err := errors.Join(sourceErr, destinationErr); err != nil {
		return err
	}
	return runProgram(exec.CommandContext(ctx, "rsync", append(rsyncOptions, "--archive", "--exclude=/temporary", source+"/", destination)...))
}

// runPostgresProgram passes the password in the environment, because other users can read a process's arguments.
func runPostgresProgram(ctx context.Context, program, databaseURL string, arguments ...string) error {
	address, err := url.Parse(databaseURL)
	if err != nil || address.Scheme == "" {
		return errors.New("DATABASE_URL is not a postgres:// URL")
	}
	environment := os.Environ()
	if password, hasPassword := address.User.Password(); hasPassword {
		address.User = url.User(address.User.Username())
		environment = append(environment, "PGPASSWORD="+password)
	}
	command := exec.CommandContext(ctx, program, append([]string{"--dbname=" + address.String()}, arguments...)...)
	command.Env = environment
	return runProgram(command)
}

func runProgram(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w: %s", command.Args[0], err, bytes.TrimSpace(output))
	}
	return nil
}
