package apitest

import (
	"bytes"
	"encoding/json"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/httpapi"
)

// JSON is a request body or a part of one.
type JSON = map[string]any

// Client calls the API as one session. Paths omit /api/v1.
type Client struct {
	Server  *Server
	Session api.Session
	// Header is added to every request.
	Header http.Header
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client { return &Client{Server: s} }

// On returns the same session on another copy of the server.
func (c *Client) On(server *Server) *Client { return &Client{Server: server, Session: c.Session} }

// Get sends a GET.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends body as JSON, or no body for nil.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or no body for nil.
func (c *Client) Send(method, path string, body any) *Response {
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.T, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// Upload posts a multipart form with content in the field "file", followed by fields.
func (c *Client) Upload(path, fileName string, content []byte, fields map[string]string) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(c.Server.T, err)
	_, err = file.Write(content)
	require.NoError(c.Server.T, err)
	for name, value := range fields {
		require.NoError(c.Server.T, form.WriteField(name, value))
	}
	require.NoError(c.Server.T, form.Close())
	return c.SendBytes(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	request := httptest.NewRequestWithContext(c.Server.requestCtx, method, httpapi.BasePath+path, bytes.NewReader(body))
	maps.Copy(request.Header, c.Header)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Session.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.AccessToken)
	}
	recorder := httptest.NewRecorder()
	c.Server.Router.ServeHTTP(recorder, request)
	response := &Response{t: c.Server.T, request: request, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	response.checkContract()
	return response
}
