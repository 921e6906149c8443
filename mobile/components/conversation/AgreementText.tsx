import { agreementTexts } from '@slr/lang'
import { agreementOutline } from '@slr/rules'
import { Card, Stack, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'

interface AgreementTextProps {
  text: string
  version: number
}

export const AgreementText = ({ text, version }: AgreementTextProps) => {
  const words = useTexts(agreementTexts)
  const { title, sections } = agreementOutline(text)
  return (
    <Card>
      <Stack gap="lg">
        <Stack gap="xs">
          <Text variant="title">{title}</Text>
          <Text variant="small" color="muted">{words('version', { version })}</Text>
        </Stack>
        {sections.map(({ heading, lines }) => (
          <Stack key={heading} gap="sm">
            <Text variant="strong">{heading}</Text>
            {lines.map((line, index) => <Text key={index} selectable>{line}</Text>)}
          </Stack>
        ))}
      </Stack>
    </Card>
  )
}
