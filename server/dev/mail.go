package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"deskrover/server/internal/mail"
	"deskrover/server/internal/model"
)

// terminalSender prints each mail and, given an outputDirectory, also writes it there.
type terminalSender struct {
	outputDirectory string
}

func (sender terminalSender) SendMail(_ context.Context, rendered mail.RenderedMail) error {
	fmt.Printf("\nTo: %s\nSubject: %s\n\n%s\n", rendered.To, rendered.Subject, rendered.Text)
	if sender.outputDirectory == "" {
		return nil
	}
	data, err := json.Marshal(rendered)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(sender.outputDirectory, 0o700); err != nil {
		return err
	}
	// The IDs ascend, so the file names sort by time.
	return os.WriteFile(filepath.Join(sender.outputDirectory, model.GenerateID().String()+".json"), data, 0o600)
}
