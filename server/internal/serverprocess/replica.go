package serverprocess

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"time"
)

const (
	startTimeout      = 2 * time.Minute
	startPollInterval = 20 * time.Millisecond
)

// Replica is a running `deskrover serve` process.
type Replica struct {
	Address string
	PID     int
	// LogPath is the file that receives the output of the process.
	LogPath string

	command   *exec.Cmd
	exited    chan struct{}
	exitError error
}

// FindFreeAddress returns a loopback address whose port is not in use.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// StartReplica starts a process and waits until it listens on address. The end of ctx kills it.
func (d *Deployment) StartReplica(ctx context.Context, address string) (*Replica, error) {
	logFile, err := os.CreateTemp(d.directory, "replica-*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := d.NewCommand(ctx, "serve")
	command.Env = append(command.Env, "LISTEN_ADDRESS="+address)
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return nil, err
	}
	replica := &Replica{Address: address, PID: command.Process.Pid, LogPath: logFile.Name(), command: command, exited: make(chan struct{})}
	go func() {
		replica.exitError = command.Wait()
		close(replica.exited)
	}()
	if !replica.waitUntilListening() {
		exitError := replica.StopProcess(os.Kill)
		output, _ := os.ReadFile(replica.LogPath)
		return nil, fmt.Errorf("the replica did not listen on %s: %w\n%s", address, exitError, output)
	}
	return replica, nil
}

// StopProcess sends signal, waits for the exit, and returns nil for exit status 0.
func (r *Replica) StopProcess(signal os.Signal) error {
	// The only error is that the process has already exited.
	_ = r.command.Process.Signal(signal)
	<-r.exited
	return r.exitError
}

func (r *Replica) waitUntilListening() bool {
	timeout := time.After(startTimeout)
	for {
		if connection, err := net.Dial("tcp", r.Address); err == nil {
			return connection.Close() == nil
		}
		select {
		case <-r.exited:
			return false
		case <-timeout:
			return false
		case <-time.After(startPollInterval):
		}
	}
}
