package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
)

// client calls the API in process. After its first error it sends nothing more, so a script of calls checks
// err once, at its end.
type client struct {
	ctx     context.Context
	handler http.Handler
	token   string
	err     error
}

// send sends body as JSON, and decodes the response into result. Each may be nil.
func (c *client) send(method, path string, body, result any) {
	var encoded []byte
	if body != nil && c.err == nil {
		encoded, c.err = json.Marshal(body)
	}
	c.sendContent(method, path, "application/json", encoded, result)
}

func (c *client) uploadPhoto(instanceID, icon string) {
	if c.err != nil {
		return
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if c.err = writePhotoForm(form, icon); c.err == nil {
		c.sendContent(http.MethodPost, "/instances/"+instanceID+"/photo", form.FormDataContentType(), body.Bytes(), nil)
	}
}

func writePhotoForm(form *multipart.Writer, icon string) error {
	part, err := form.CreateFormFile("photo", "photo.jpg")
	if err != nil {
		return err
	}
	if err := drawPhoto(part, icon); err != nil {
		return err
	}
	return form.Close()
}

func (c *client) sendContent(method, path, contentType string, content []byte, result any) {
	if c.err != nil {
		return
	}
	request := httptest.NewRequestWithContext(c.ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", contentType)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	response := httptest.NewRecorder()
	c.handler.ServeHTTP(response, request)

	if response.Code >= http.StatusMultipleChoices {
		c.err = fmt.Errorf("%s %s answered %d: %s", method, path, response.Code, response.Body)
	} else if result != nil {
		c.err = json.Unmarshal(response.Body.Bytes(), result)
	}
}
