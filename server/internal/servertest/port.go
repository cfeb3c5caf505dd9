package servertest

import (
	"math/rand/v2"
	"net"
	"strconv"
	"testing"
)

// These ports lie below the ephemeral range, so the system cannot give one to another socket before its server starts.
const (
	firstPort = 20000
	portCount = 12000
)

// FindFreePort returns a loopback port on which nothing listens.
func FindFreePort(t testing.TB) (port string) {
	WaitUntil(t, "a port is free", func() bool {
		port = strconv.Itoa(firstPort + rand.IntN(portCount))
		listener, err := net.Listen("tcp", "127.0.0.1:"+port)
		return err == nil && listener.Close() == nil
	})
	return port
}
