package file_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/apitest"
)

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

// addExifOrientation inserts an APP1 segment whose only TIFF entry is the orientation.
func addExifOrientation(jpegData []byte, orientation byte) []byte {
	segment := slices.Concat(
		[]byte("\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0},
	)
	return slices.Concat(jpegData[:2], segment, jpegData[2:])
}

func (f ticketFixture) requestThumbnail(content []byte) *apitest.Response {
	f.t.Helper()
	return f.Get(getFilePath(f.uploadImage(content).ID) + "/thumbnail")
}

func decodeThumbnail(t *testing.T, response *apitest.Response) image.Image {
	t.Helper()
	apitest.RequireStatus(t, response, http.StatusOK)
	thumbnail, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return thumbnail
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func TestThumbnailAppliesTheExifOrientation(t *testing.T) {
	t.Parallel()
	leftHalfBlack := imaging.Paste(imaging.New(800, 600, color.White), imaging.New(400, 600, color.Black), image.Point{})
	content := addExifOrientation(encodeImage(t, leftHalfBlack, imaging.JPEG), 6)

	thumbnail := decodeThumbnail(t, newTicketFixture(t).requestThumbnail(content))

	assert.Equal(t, image.Pt(300, 400), thumbnail.Bounds().Size())
	assert.InDelta(t, 0, getLuminance(thumbnail, 250, 50), 5)
	assert.InDelta(t, 255, getLuminance(thumbnail, 50, 350), 5)
}

func TestThumbnailDoesNotEnlargeASmallImage(t *testing.T) {
	t.Parallel()

	response := newTicketFixture(t).requestThumbnail(encodeImage(t, imaging.New(64, 48, color.Black), imaging.JPEG))

	assert.Equal(t, image.Pt(64, 48), decodeThumbnail(t, response).Bounds().Size())
}

func TestThumbnailOfAVeryNarrowImageKeepsOnePixel(t *testing.T) {
	t.Parallel()

	response := newTicketFixture(t).requestThumbnail(encodeImage(t, imaging.New(4000, 1, color.Black), imaging.PNG))

	assert.Equal(t, image.Pt(400, 1), decodeThumbnail(t, response).Bounds().Size())
}

func TestThumbnailShowsTransparencyAsWhite(t *testing.T) {
	t.Parallel()

	response := newTicketFixture(t).requestThumbnail(encodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG))

	assert.InDelta(t, 255, getLuminance(decodeThumbnail(t, response), 8, 8), 2)
}

func TestParallelAndLaterRequestsGetTheSameThumbnail(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	path := getFilePath(fixture.uploadImage(encodeImage(t, imaging.New(800, 600, color.Black), imaging.JPEG)).ID) + "/thumbnail"

	responses := apitest.SendInParallel(4, func(int) *apitest.Response { return fixture.Get(path) })

	stored := fixture.Get(path)
	apitest.RequireStatus(t, stored, http.StatusOK)
	for _, response := range responses {
		assert.Equal(t, stored.Body, response.Body)
	}
}

func TestUnsupportedOrTruncatedImageHasNoThumbnail(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	source := imaging.New(800, 600, color.Black)

	for _, content := range [][]byte{
		[]byte("\x00\x00\x00\x18ftypheic"),
		encodeImage(t, source, imaging.TIFF),
		encodeImage(t, source, imaging.JPEG)[:700],
	} {
		apitest.RequireError(t, fixture.requestThumbnail(content), http.StatusNotFound, "not_found")
	}
}

func TestImageOverThePixelLimitIsNotDecoded(t *testing.T) {
	t.Parallel()
	gifHeader := []byte("GIF89a\x89\x13\x88\x13\x00\x00\x00")

	body := apitest.RequireError(t, newTicketFixture(t).requestThumbnail(gifHeader), http.StatusNotFound, "not_found")

	assert.Equal(t, "the file has no thumbnail: 5001 x 5000 pixels exceed the limit of 25000000", body.Message)
}
