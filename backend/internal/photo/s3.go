package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

const s3RequestTimeout = 30 * time.Second

// S3Options locates a bucket on an S3-compatible server.
type S3Options struct {
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// S3Store is a Store in an existing S3 bucket.
type S3Store struct {
	client *s3.Client
	bucket string
}

// NewS3Store returns a store for the bucket. It does not contact the server.
func NewS3Store(options S3Options) *S3Store {
	client := s3.New(s3.Options{
		BaseEndpoint: &options.Endpoint,
		Region:       options.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(options.AccessKeyID, options.SecretAccessKey, ""),
		HTTPClient:   awshttp.NewBuildableClient().WithTimeout(s3RequestTimeout),
		// Some S3-compatible servers support neither bucket subdomains nor the default checksums.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3Store{client: client, bucket: options.Bucket}
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &s.bucket,
		Key:         &key,
		Body:        bytes.NewReader(content),
		ContentType: aws.String(ContentType),
	})
	if err != nil {
		return fmt.Errorf("put photo %q: %w", key, err)
	}
	return nil
}

// Open implements Store.
func (s *S3Store) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open photo %q: %w", key, err)
	}
	return object.Body, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete photo %q: %w", key, err)
	}
	return nil
}
