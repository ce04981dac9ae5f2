package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// TLSPolicy is how the connection to the SMTP server is encrypted.
type TLSPolicy string

// The values of TLSPolicy.
const (
	// TLSStartTLS requires an upgrade with STARTTLS, usually on port 587.
	TLSStartTLS TLSPolicy = "starttls"
	// TLSImplicit connects with TLS from the start, usually on port 465.
	TLSImplicit TLSPolicy = "implicit"
	// TLSNone sends in clear text, for a relay on a private network.
	TLSNone TLSPolicy = "none"
)

var clientOptionsByTLSPolicy = map[TLSPolicy]gomail.Option{
	TLSStartTLS: gomail.WithTLSPolicy(gomail.TLSMandatory),
	TLSImplicit: gomail.WithSSL(),
	TLSNone:     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPOptions locates an SMTP server. An empty Username turns authentication off.
type SMTPOptions struct {
	Host      string
	Port      int
	Username  string
	Password  string
	TLSPolicy TLSPolicy
	// From is the sender's address, with an optional display name.
	From string
}

// SMTPSender is a Sender that opens one SMTP connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates options and returns a sender. It does not contact the server.
func NewSMTPSender(options SMTPOptions) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(options.From); err != nil {
		return nil, fmt.Errorf("invalid sender address: %w", err)
	}
	tlsOption, isKnown := clientOptionsByTLSPolicy[options.TLSPolicy]
	if !isKnown {
		return nil, fmt.Errorf("unknown TLS policy %q", options.TLSPolicy)
	}

	clientOptions := []gomail.Option{tlsOption, gomail.WithPort(options.Port)}
	if options.Username != "" {
		clientOptions = append(clientOptions,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(options.Username),
			gomail.WithPassword(options.Password),
		)
	}
	client, err := gomail.NewClient(options.Host, clientOptions...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: options.From}, nil
}

// Send implements Sender. Its errors are logged, so they never contain the recipient's address.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("invalid sender address: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return errors.New("invalid recipient address")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := s.client.DialAndSendWithContext(ctx, email)
	if sendError, isRejected := errors.AsType[*gomail.SendError](err); isRejected {
		return fmt.Errorf("send e-mail: %s (SMTP reply code %d)", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send e-mail: %w", err)
	}
	return nil
}
