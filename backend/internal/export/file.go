package export

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"os"
)

// File is a complete export in a temporary file, which Close removes.
//
// The response starts only when the file is complete. A failure therefore gets an error status, a broken
// download is shorter than its Content-Length, and a slow client holds no database connection.
type File struct {
	*os.File
	Size int64
}

// Close closes and removes the file.
func (f *File) Close() error {
	return errors.Join(f.File.Close(), os.Remove(f.Name()))
}

// createFile returns what write wrote. write may ignore the errors of output, because Flush reports the first.
func createFile(write func(output *bufio.Writer) error) (*File, error) {
	temporaryFile, err := os.CreateTemp("", "tidystar-export-*")
	if err != nil {
		return nil, fmt.Errorf("create the export file: %w", err)
	}
	file := &File{File: temporaryFile}
	if err := file.fill(write); err != nil {
		return nil, errors.Join(fmt.Errorf("write the export file: %w", err), file.Close())
	}
	return file, nil
}

func (f *File) fill(write func(output *bufio.Writer) error) (err error) {
	output := bufio.NewWriter(f)
	if err := write(output); err != nil {
		return err
	}
	if err := output.Flush(); err != nil {
		return err
	}
	if f.Size, err = f.Seek(0, io.SeekCurrent); err != nil {
		return err
	}
	_, err = f.Seek(0, io.SeekStart)
	return err
}
