package servertest

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
)

// Browser keeps cookies and follows redirects, up to one that leads to the app.
type Browser struct {
	// Header is sent with every request.
	Header http.Header
	client *http.Client
	t      *testing.T
}

// Page is the last response of a navigation.
type Page struct {
	Browser *Browser
	Status  int
	Header  http.Header
	URL     *url.URL
	Text    string
	// AppParameters is the query of a redirect to the app, and otherwise empty.
	AppParameters url.Values
	document      *html.Node
}

// Fields maps the names of inputs to typed values.
type Fields map[string]string

// NewBrowser returns a browser that a trusted proxy reports under an IP address of its own.
func NewBrowser(t *testing.T) *Browser {
	t.Helper()
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	client := &http.Client{Jar: jar, CheckRedirect: func(request *http.Request, _ []*http.Request) error {
		if request.URL.Hostname() != "127.0.0.1" {
			return http.ErrUseLastResponse
		}
		return nil
	}}
	return &Browser{client: client, t: t, Header: http.Header{
		"Content-Type":    {"application/x-www-form-urlencoded"},
		"X-Forwarded-For": {fmt.Sprintf("2001:db8:%x:%x::1", rand.N(1<<16), rand.N(1<<16))},
	}}
}

// OpenURL navigates to address.
func (b *Browser) OpenURL(address string) *Page {
	b.t.Helper()
	return b.SendRequest(http.MethodGet, address, nil)
}

// SendRequest navigates to address with form as the body.
func (b *Browser) SendRequest(method, address string, form url.Values) *Page {
	b.t.Helper()
	request, err := http.NewRequestWithContext(b.t.Context(), method, address, strings.NewReader(form.Encode()))
	require.NoError(b.t, err)
	request.Header = b.Header.Clone()
	response, err := b.client.Do(request)
	require.NoError(b.t, err)
	defer response.Body.Close()
	document, err := html.Parse(response.Body)
	require.NoError(b.t, err)
	page := &Page{Browser: b, Status: response.StatusCode, Header: response.Header, URL: response.Request.URL, Text: getText(document), document: document}
	if location, err := response.Location(); err == nil {
		page.AppParameters = location.Query()
	}
	return page
}

// FollowLink opens the link with the given text.
func (p *Page) FollowLink(text string) *Page {
	p.Browser.t.Helper()
	return p.Browser.OpenURL(p.GetLinkURL(text))
}

// GetLinkURL returns the target of the link with the given text.
func (p *Page) GetLinkURL(text string) string {
	p.Browser.t.Helper()
	return p.resolveURL(getAttribute(p.findElement("a", text), "href"))
}

// SubmitForm types fields into the form of the button with the given text, and presses that button.
func (p *Page) SubmitForm(buttonText string, fields Fields) *Page {
	p.Browser.t.Helper()
	form := p.findElement("button", buttonText).Parent
	values := readValues(form)
	for name, value := range fields {
		require.Contains(p.Browser.t, values, name)
		values.Set(name, value)
	}
	return p.Browser.SendRequest(http.MethodPost, p.resolveURL(getAttribute(form, "action")), values)
}

// GetFieldValue returns the value with which an input is prefilled.
func (p *Page) GetFieldValue(name string) string {
	return readValues(p.document).Get(name)
}

func (p *Page) findElement(tagName, text string) *html.Node {
	p.Browser.t.Helper()
	for node := range p.document.Descendants() {
		if node.Type == html.ElementNode && node.Data == tagName && getText(node) == text {
			return node
		}
	}
	p.Browser.t.Fatalf("no <%s> with text %q in page: %s", tagName, text, p.Text)
	return nil
}

func (p *Page) resolveURL(reference string) string {
	resolved, err := p.URL.Parse(reference)
	require.NoError(p.Browser.t, err)
	return resolved.String()
}

func readValues(root *html.Node) url.Values {
	values := url.Values{}
	for node := range root.Descendants() {
		if name := getAttribute(node, "name"); name != "" {
			values.Set(name, getAttribute(node, "value"))
		}
	}
	return values
}

func getAttribute(node *html.Node, key string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == key {
			return attribute.Val
		}
	}
	return ""
}

func getText(root *html.Node) string {
	var words []string
	for node := range root.Descendants() {
		if node.Type == html.TextNode {
			words = append(words, strings.Fields(node.Data)...)
		}
	}
	return strings.Join(words, " ")
}
