FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /deskrover ./cmd/deskrover

FROM gcr.io/distroless/static-debian13:nonroot
COPY --from=build /deskrover /usr/local/bin/deskrover
ENV LISTEN_ADDRESS=:8080
EXPOSE 8080
ENTRYPOINT ["deskrover"]
CMD ["serve"]
